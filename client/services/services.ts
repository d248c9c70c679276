import type { Clock } from '@sparegryde/domain/clock';
import { createContext, useContext } from 'react';
import type { ApiClient } from './api/api-client';
import type { AuthService } from './auth/auth-service';
import type { Billing } from './billing/billing';
import type { Notifier } from './notifier/notifier';

/** Everything that the app reaches outside itself. The entry point supplies the implementations. */
export interface Services {
  clock: Clock;
  api: ApiClient;
  auth: AuthService;
  billing: Billing;
  notifier: Notifier;
  legalUrls: { terms: string; privacy: string };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
