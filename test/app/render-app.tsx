import { renderRouter } from 'expo-router/testing-library';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

import { createServices } from './services';

// The router's test library mocks Reanimated with Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

/** Renders the whole app at a path. Use `screen` from expo-router/testing-library to find things. */
export function renderApp(initialUrl = '/', overrides: Partial<Services> = {}) {
  const services = createServices(overrides);
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}
