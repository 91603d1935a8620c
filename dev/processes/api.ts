import type { AddressInfo } from 'node:net';
import { createApp } from '@yedina/backend/app';
import { listen } from '@yedina/backend/config/listen';
import { collectDefaultMetrics } from 'prom-client';
import { openSharedDependencies } from './shared';

// The production app with nothing around it, on a port of its own.
const dependencies = await openSharedDependencies();
collectDefaultMetrics({ register: dependencies.metrics });
const server = await listen(0, createApp(dependencies));
dependencies.settings.publicUrl = `http://localhost:${(server.address() as AddressInfo).port}`;

process.on('message', () => process.send?.(process.memoryUsage.rss()));
process.send?.(dependencies.settings.publicUrl);
