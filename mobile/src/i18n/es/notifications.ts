export const notifications = {
    title: 'Avisos',
    bell: (unread: number) => (unread > 0 ? `Avisos: ${unread} sin leer` : 'Avisos'),
    unread: 'Nuevo',
    emptyTitle: 'No tienes avisos',
    emptyMessage: 'Aquí verás quién guarda tus anuncios o te contacta, y si tus favoritos bajan de precio.',
    missed: (count: number, capped: boolean) =>
        count === 1 ? 'Tienes 1 aviso nuevo' : `Tienes ${count}${capped ? '+' : ''} avisos nuevos`,
    dismiss: 'Cerrar aviso',
    permission: {
        denied: 'Las alertas están apagadas en tu teléfono. Tus avisos siguen llegando a esta lista.',
    },
    digest: {
        group: 'Si no abres la app',
        label: { sms: 'Resumen diario por SMS', email: 'Resumen diario por correo' },
        hint: (to: string) => `Un mensaje por la tarde a ${to}, solo si tienes avisos sin leer.`,
        confirmTitle: 'Confirma tu correo',
        confirmMessage: (address: string) => `Escribe el código que enviamos a ${address}.`,
        turnOn: 'Activar resumen',
    },
    homeScreen: {
        add: 'Poner en la pantalla de inicio',
        hint: 'Se abre como cualquier app.',
        steps: 'En Android, toca los tres puntos del navegador y luego “Agregar a la pantalla principal”.\n\nEn iPhone, toca Compartir y luego “Agregar a inicio”.',
        done: 'Entendido',
    },
};
