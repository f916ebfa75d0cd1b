import type { Router } from 'express';
import type { Context } from '../context';

export function mountPublicPages(_router: Router, _context: Context): void {}
