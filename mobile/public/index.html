<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: #fafafa;
            }
            #root {
                display: flex;
            }
            /* The shape of the header, until the first screen covers it. Screen readers skip it. */
            body::before {
                content: '%WEB_TITLE%';
                content: '%WEB_TITLE%' / '';
                position: absolute;
                inset: 0 0 auto;
                z-index: -1;
                box-sizing: border-box;
                width: 100%;
                max-width: 640px;
                height: 128px;
                margin: 0 auto;
                padding: 24px 16px;
                border-bottom: 2px solid #c9a227;
                border-radius: 0 0 24px 24px;
                background: linear-gradient(135deg, #8d1b3d, #6b1530);
                color: #fff;
                font:
                    700 18px system-ui,
                    sans-serif;
            }
            /* A screen behind another keeps its layout, or its list would lose its place. */
            [style*='display: none'][aria-hidden='true'],
            [style*='display: none'][style*='z-index: -1'] {
                display: flex !important;
                visibility: hidden;
                /* The same, without restyling everything in it. */
                @supports (content-visibility: hidden) {
                    visibility: inherit;
                    content-visibility: hidden;
                }
            }
            /* Fields show focus on their own border. */
            input:focus,
            textarea:focus {
                outline: none;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #0a0a0b;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Activa JavaScript para usar %WEB_TITLE%.</noscript>
        <div id="root"></div>
    </body>
</html>
