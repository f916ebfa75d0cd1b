export const insights = {
    title: 'Cómo va el mercado',
    tabs: { weeks: 'Semanas', searches: 'Búsquedas' },
    weeks: {
        title: 'Lo nuevo de cada semana',
        samples: 'Son cifras de muestra.',
        columns: { start: 'Semana', members: 'Negocios', listings: 'Anuncios', contacts: 'Contactos' },
    },
    misses: {
        title: 'Buscaron y no encontraron',
        none: 'Por ahora no hay búsquedas sin resultados.',
        hint: 'Toca una búsqueda para decir con qué otro nombre se anuncia.',
        people: (count: number) => (count === 1 ? '1 persona' : `${count} personas`),
    },
    synonyms: {
        title: 'Sinónimos',
        add: 'Agregar sinónimo',
        words: 'Cuando busquen',
        alsoFinds: 'Buscar también',
        hint: 'Aplica al momento, también en las búsquedas guardadas.',
        save: 'Guardar sinónimo',
        added: 'Sinónimo agregado',
        finds: (words: string) => `Busca también: ${words}`,
        remove: (words: string, alsoFinds: string) => `Dejar de buscar ${alsoFinds} por ${words}`,
        removed: 'Sinónimo eliminado',
    },
};
