import { z } from 'zod';

export const visibilitySchema = z.enum(['private', 'followers', 'public']).meta({ id: 'Visibility' });
