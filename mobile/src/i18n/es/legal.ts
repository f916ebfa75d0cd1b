import { APP_NAME } from '@mercado-textil/domain/brand';

// Not in the dictionary's index, so that the web fetches these pages only with their screen.
export const legal = {
    operator: 'Responsable del servicio',
    operatorMissing: 'Quien opera este servidor aún no ha publicado sus datos.',
    terms: {
        'Qué es este servicio': `${APP_NAME} es un tablero de anuncios para talleres, fábricas, distribuidores y proveedores de la industria textil en México. Para tener una cuenta debes ser mayor de edad.`,
        'El trato es entre ustedes':
            'No vendemos, no cobramos comisión y no recibimos pagos. El precio, el pago, la entrega, la factura y la garantía se acuerdan entre quien compra y quien vende. Revisa la mercancía antes de pagar y desconfía de quien pida anticipos.',
        'Tu cuenta':
            'Da datos verdaderos y usa solo números que sean tuyos. No compartas tus códigos ni tu contraseña. Durante el lanzamiento, el plan PRO es gratis para todos.',
        'Tus anuncios':
            'Respondes por lo que publicas. Tus textos y fotos siguen siendo tuyos, y nos permites mostrarlos en la app y en los enlaces que se compartan mientras estén publicados.',
        'Lo que no se permite':
            'Mercancía robada, falsificada o ilegal; anuncios engañosos, repetidos u ofensivos; fotos ajenas sin permiso; hacerse pasar por otro negocio; y juntar números de contacto para mandar publicidad.',
        'Negocios verificados':
            'La insignia indica que revisamos un RFC y un documento. No garantiza la mercancía ni el trato.',
        'Reportes y suspensión':
            'Puedes reportar o bloquear a cualquier usuario. Podemos ocultar anuncios y suspender cuentas que no cumplan estos términos. Si no estás de acuerdo, escribe al responsable.',
        'Cambios y fin del servicio':
            'Puedes eliminar tu cuenta cuando quieras, desde Cuenta. El servicio puede tener interrupciones. Los cambios a estos términos se publican en esta página, y se rigen por las leyes de México.',
    } as Record<string, string>,
    privacy: {
        'Qué datos tratamos':
            'Tu celular o correo para entrar; el nombre, tipo, estado, municipio, teléfonos, logo y descripción de tu negocio; tus anuncios, fotos, ventas, favoritos, búsquedas guardadas, reportes y bloqueos; qué anuncios ves y contactas, qué preguntas y tus cotizaciones. Si pides la verificación, también tu RFC y la foto de un documento. Contamos las búsquedas sin resultados, sin guardar quién las hizo. No pedimos datos sensibles ni bancarios.',
        'Para qué los usamos':
            'Para darte acceso, publicar tus anuncios, ponerte en contacto con otros negocios, enviarte avisos, calcular estadísticas y prevenir fraudes. No los vendemos ni los usamos para publicidad. Puedes apagar los avisos en Cuenta.',
        'Quién los ve':
            'Cualquier persona ve tus anuncios y el nombre, tipo, lugar, logo y descripción de tu negocio, también en buscadores de internet. Tus teléfonos los recibe quien tiene cuenta y te contacta. Cuando guardas un anuncio, su dueño solo ve el nombre de tu negocio. Cuando lo contactas, ve también tu lugar y lo que pediste o cotizaste, y puede obtener tu WhatsApp para responderte, salvo que desmarques la casilla junto al botón. Puedes quitar ese permiso en Contactados. Tu RFC y tu documento solo los ven los moderadores, y el documento se borra al revisarlo. También ven el fragmento de un anuncio, perfil o cotización que pida un anticipo o lleve una cuenta bancaria o un enlace.',
        'Con quién se comparten':
            'Con los proveedores que entregan por SMS o correo tus códigos y, si lo activas, tu resumen diario, y con las autoridades cuando la ley lo exige. El resumen de tu negocio se escribe con cifras generales, sin datos de contacto. Si la app falla, puede enviarse un reporte técnico sin teléfonos ni correos.',
        'Qué se guarda en tu equipo':
            'Tu sesión (una cookie, en el navegador), tus preferencias, tus borradores, los últimos anuncios que viste y un identificador al azar para no contar dos veces una visita. A las fotos les quitamos la ubicación.',
        'Tus derechos':
            'Puedes acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso (derechos ARCO), y revocar tu consentimiento. Hazlo desde Cuenta, o escribe al responsable con tu nombre, el número o correo de tu cuenta y lo que pides.',
        'Si eliminas tu cuenta':
            'Borramos tu perfil, anuncios, fotos, favoritos y cotizaciones. Las visitas, contactos, ventas y reportes quedan sin tu nombre. Solo para prevenir abusos, conservamos una huella cifrada de tu acceso si hiciste reportes, y de tu acceso y tu WhatsApp si te reportaron o la cuenta estaba suspendida. Los respaldos anteriores conservan tus datos hasta que el responsable los reemplaza.',
        'Cambios a este aviso': 'Los publicamos en esta página.',
    } as Record<string, string>,
};
