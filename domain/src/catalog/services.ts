import type { CatalogSection } from './subcategory';

const BY_THE_GARMENT = { unit: 'piece' } as const;

export const SERVICES: CatalogSection = {
    usual: { unit: 'service', condition: 'na' },
    rows: [
        ['paquete-completo', 'Paquete completo', 'Full package', BY_THE_GARMENT],
        ['confeccion', 'Maquila de confección', 'Contract sewing', BY_THE_GARMENT],
        ['maquila-mezclilla', 'Maquila de pantalón y mezclilla', 'Trousers and jeans sewing', BY_THE_GARMENT],
        ['maquila-punto', 'Maquila de playera y sudadera', 'T-shirt and sweatshirt sewing', BY_THE_GARMENT],
        ['maquila-plano', 'Maquila de camisa, blusa y vestido', 'Shirt, blouse and dress sewing', BY_THE_GARMENT],
        ['uniformes', 'Uniformes', 'Uniforms', BY_THE_GARMENT],
        ['deportiva-intima', 'Ropa deportiva e íntima', 'Sportswear and underwear', BY_THE_GARMENT],
        ['sastreria', 'Sastrería y chamarras', 'Tailoring and jackets'],
        ['blancos-accesorios', 'Blancos, bolsas y gorras', 'Home linens, bags and caps', BY_THE_GARMENT],
        ['piel-calzado', 'Marroquinería, calzado y curtido', 'Leather goods, footwear and tanning'],
        ['corte', 'Corte', 'Cutting'],
        ['patronaje', 'Patronaje, graduación y trazo', 'Patterns, grading and markers'],
        ['diseno-muestras', 'Diseño y muestras', 'Design and samples'],
        ['bordado', 'Bordado', 'Embroidery'],
        ['serigrafia', 'Serigrafía', 'Screen printing'],
        ['sublimacion-dtf', 'Sublimación, DTF y vinil', 'Sublimation, DTF and vinyl'],
        ['lavanderia', 'Lavandería industrial', 'Industrial laundry'],
        ['tenido', 'Teñido y acabado de tela', 'Fabric dyeing and finishing'],
        ['tejido', 'Tejido', 'Knitting and weaving'],
        ['procesos-especiales', 'Ojal, botón, plisado y otros procesos', 'Buttonholes, pleating and other processes'],
        ['terminado', 'Terminado, plancha y empaque', 'Finishing, pressing and packing', BY_THE_GARMENT],
        ['mecanico', 'Mecánico y mantenimiento', 'Mechanics and maintenance'],
        ['calidad-capacitacion', 'Calidad, asesoría y cursos', 'Quality, consulting and courses'],
        ['fletes-renta', 'Fletes y renta de equipo', 'Freight and equipment rental'],
        ['otros-servicios', 'Otros servicios', 'Other services'],
    ],
};
