import type { Services } from './services';

/**
 * Builds a store once for each set of services, on first use. Stores so live outside React, and a
 * test gets fresh ones by handing in fresh services.
 */
export function perServices<T extends object>(
  create: (services: Services) => T
): (services: Services) => T {
  const built = new WeakMap<Services, T>();
  return (services) => {
    const store = built.get(services) ?? create(services);
    built.set(services, store);
    return store;
  };
}
