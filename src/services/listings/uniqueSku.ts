import { Failure } from '../../failure';

/** For a write's `catch`. The index decides, so two requests at once cannot both take a code. */
export function explainTakenSku(error: unknown): never {
    const isTaken = error instanceof Error && 'constraint' in error && error.constraint === 'listings_by_sku';
    throw isTaken ? new Failure('sku_taken', { field: 'sku' }) : error;
}
