import type { DestinationStream } from 'pino';
import { systemClock } from './clock';
import { loadConfig, type Environment } from './config';
import { createContext, type Context } from './context';
import { loadGatewayConfig } from './gateways/gateway-config';
import { createHttpGateways } from './gateways/http-gateways';
import { createLogger } from './logger';

/** Throws a `ConfigError` when a setting or a secret is missing. */
export function createProductionContext(environment: Environment, logDestination?: DestinationStream): Context {
  const config = loadConfig(environment);
  return createContext({
    config,
    clock: systemClock,
    logger: createLogger(config.logLevel, logDestination),
    ...createHttpGateways(loadGatewayConfig(environment), systemClock),
  });
}
