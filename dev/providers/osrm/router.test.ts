import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { startHttpServer } from '../../stack/httpServer';
import type { OsmWay } from '../dataset';
import { createOsrmRouter } from './router';

function buildWay(highway: string, ...vertices: [number, number][]): OsmWay {
  const geometry = vertices.map(([lon, lat]) => ({ lat, lon }));
  return { type: 'way', id: 1, tags: { highway }, geometry };
}

const osmElements = [
  buildWay('residential', [0, 0], [0.001, 0]),
  buildWay('footway', [0.001, 0], [0.001, 0.001]),
  buildWay('motorway', [0, 0], [0.001, 0.001]),
  buildWay('footway', [0.0005, 0.0002], [0.0005, 0.0003]),
];
const server = await startHttpServer(
  express().use(createOsrmRouter({ osmElements })),
  0,
);
afterAll(() => server.close());

async function requestRoute(query: string) {
  const response = await fetch(`${server.url}/route/v1/foot/${query}`);
  return { status: response.status, ...(await response.json()) };
}

test('follows walkable streets instead of a shorter motorway', async () => {
  const { routes } = await requestRoute('0,0;0.001,0.001');

  expect(routes[0].distance).toBeCloseTo(222, 0);
});

test('does not snap to a path that is cut off from the streets', async () => {
  const { code } = await requestRoute('0,0;0.0005,0.0003');

  expect(code).toBe('Ok');
});

test('answers NoSegment when no street is within the radius', async () => {
  const response = await requestRoute('0,0;0.01,0.01?radiuses=200;200');

  expect(response).toEqual({ status: 400, code: 'NoSegment' });
});
