import type { sales as source } from '../es/sales';

export const sales: typeof source = {
    record: 'Record sale',
    quantity: 'Quantity sold',
    sellAll: 'I sold it all',
    unitPrice: (perUnit) => `Price ${perUnit}`,
    total: 'Total',
    remaining: 'Stock remaining',
    sellsOut: 'With this sale, your listing is marked as sold.',
    confirm: 'Confirm sale',
    recorded: (quantity, total) => `Sale recorded: ${quantity} for ${total}.`,
    arrived: { correct: 'Delete it and correct it', another: 'Record another sale' },
    title: 'Sales',
    none: 'No sales in these days.',
    quantityAt: (quantity, price) => `${quantity} at ${price}`,
    undoWindow: (hours) => `If you made a mistake, you can delete a sale in its first ${hours} hours.`,
    deleteLabel: (quantity) => `Delete the sale of ${quantity}`,
    deleteTitle: 'Delete this sale?',
    deleteMessage: (quantity) => `Your stock goes up by ${quantity}.`,
    reopens: 'The listing becomes active again.',
    deleteConfirm: 'Delete sale',
    deleted: 'Sale deleted',
};
