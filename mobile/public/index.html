<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <meta
            name="description"
            content="Compra y vende máquinas, telas, avíos y maquila con talleres, fábricas y proveedores de México. Trato directo, sin comisión."
        />
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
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
                height: 128px;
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
            /* Inside the control, where a card's edge cannot clip it. 'auto' adds a light line, which shows on any fill. */
            :focus-visible {
                outline: 3px auto #1d5fb8;
                outline-offset: -2px;
            }
            /* Fields show focus on their own border. */
            input:focus,
            textarea:focus {
                outline: none;
            }
            #old-browser,
            #no-script {
                position: fixed;
                top: 0;
                right: 0;
                bottom: 0;
                left: 0;
                z-index: 1;
                overflow: auto;
                padding: 24px;
                background: #fafafa;
                color: #1a1a1a;
                font:
                    18px/1.5 system-ui,
                    sans-serif;
            }
            #old-browser a,
            #no-script a {
                display: block;
                padding: 12px 0;
                color: #8d1b3d;
                font-weight: 600;
            }
            #no-script h1 {
                margin: -24px -24px 24px;
                padding: 16px 24px;
                border-bottom: 2px solid #c9a227;
                background: linear-gradient(135deg, #8d1b3d, #6b1530);
                color: #fff;
                font-size: 24px;
            }
            #old-browser h1 {
                color: #8d1b3d;
                font-size: 24px;
            }
            /* @layer came with Safari 15.4 and Chrome 99, the oldest that run the app. Older ones skip it and show the message. */
            @layer {
                #old-browser {
                    display: none;
                }
            }
            /* A wide window has side navigation, and no header of that shape. */
            @media (min-width: 768px) {
                body::before {
                    display: none;
                }
            }
            @media (prefers-color-scheme: dark) {
                :focus-visible {
                    outline-color: #74aef7;
                }
                body,
                #no-script {
                    background: #0a0a0b;
                }
                #no-script p {
                    color: #fafafa;
                }
                #no-script a {
                    color: #e8799b;
                }
            }
        </style>
    </head>
    <body>
        <noscript>
            <main id="no-script">
                <h1>%WEB_TITLE%</h1>
                <p>Compra y vende directo con talleres, fábricas y proveedores textiles de México, sin comisión.</p>
                <a href="/mercado/maquinas">Maquinaria y equipo</a>
                <a href="/mercado/telas">Telas y pieles</a>
                <a href="/mercado/avios">Avíos y mercería</a>
                <a href="/mercado/maquila">Maquila y servicios</a>
                <a href="/mercado">Ver los anuncios más nuevos</a>
                <p>Para publicar o contactar, activa JavaScript.</p>
            </main>
        </noscript>
        <div id="old-browser">
            <h1>Actualiza tu navegador</h1>
            <p>
                Este navegador es muy antiguo para abrir %WEB_TITLE%. En Android, actualiza Chrome desde Play Store. En
                iPhone, ve a Configuración, General, Actualización de software.
            </p>
            <p lang="en">
                This browser is too old to open %WEB_TITLE%. On Android, update Chrome from the Play Store. On an
                iPhone, go to Settings, General, Software Update.
            </p>
            <a href="/mercado">Ver los anuncios más nuevos</a>
        </div>
        <div id="root"></div>
    </body>
</html>
