export const matching = {
    told: {
        request: (count: number) => `Le avisamos a ${count} ${count === 1 ? 'proveedor' : 'proveedores'}.`,
        offer: (count: number) =>
            `Le avisamos a ${count} ${count === 1 ? 'negocio que lo busca' : 'negocios que lo buscan'}.`,
    },
    range: {
        othersAsk: (amounts: string) => `Otros piden ${amounts}`,
        between: (low: string, high: string) => `de ${low} a ${high}`,
        position: {
            below: 'Este precio es más bajo.',
            within: 'Este precio es lo usual.',
            above: 'Este precio es más alto.',
        },
        basis: (listings: number, sellers: number) => `Según ${listings} anuncios parecidos de ${sellers} vendedores.`,
    },
    filled: 'Ya lo consiguió',
    filledNotice: 'Quien publicó esta solicitud ya consiguió lo que buscaba.',
};
