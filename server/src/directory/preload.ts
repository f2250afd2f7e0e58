import type { Context } from '../context';

export async function preloadDirectory(context: Context): Promise<void> {}
