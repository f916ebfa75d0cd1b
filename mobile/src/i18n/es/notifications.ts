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
        settings: 'Abrir ajustes',
    },
};
