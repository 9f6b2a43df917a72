import type { Routes } from '../types';
import { accountRoutes } from './account';
import { billingRoutes } from './billing';
import { booksRoutes } from './books';
import { dueDateRoutes } from './due-dates';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { sessionRoutes } from './session';
import { signInRoutes } from './sign-in';
import { syncRoutes } from './sync';
import { taxRoutes } from './tax';

export const PUBLIC_ROUTES: Routes[] = [healthRoutes, signInRoutes, sessionRoutes, dueDateRoutes];

export const SIGNED_IN_ROUTES: Routes[] = [
  accountRoutes,
  syncRoutes,
  booksRoutes,
  mediaRoutes,
  billingRoutes,
  taxRoutes,
];
