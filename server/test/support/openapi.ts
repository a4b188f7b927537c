import { readFileSync } from 'node:fs';
import type { OpenAPIObject } from '@nestjs/swagger';

type HttpMethod = 'get' | 'post' | 'put' | 'delete';

export interface Operation {
  /** For example `PUT /rules/{id}`. */
  route: string;
  access: string | undefined;
  queryNames: string[];
  /** The top-level properties of the JSON body, if the route takes one. */
  bodyNames: string[];
}

const METHODS: HttpMethod[] = ['get', 'post', 'put', 'delete'];
const document: OpenAPIObject = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listBodyNames(requestBody: object | undefined): string[] {
  const componentName = /#\/components\/schemas\/(\w+)/.exec(
    JSON.stringify(requestBody ?? {}),
  )?.[1];
  const schema = document.components?.schemas?.[componentName ?? ''];
  return schema && 'properties' in schema
    ? Object.keys(schema.properties ?? {})
    : [];
}

export function listOperations(): Operation[] {
  return Object.entries(document.paths).flatMap(([path, item]) =>
    METHODS.flatMap(method => {
      const operation = item[method];
      if (!operation) {
        return [];
      }
      return {
        route: `${method.toUpperCase()} ${path}`,
        access:
          'x-access' in operation ? String(operation['x-access']) : undefined,
        queryNames: (operation.parameters ?? []).flatMap(parameter =>
          'in' in parameter && parameter.in === 'query' ? [parameter.name] : [],
        ),
        bodyNames: listBodyNames(operation.requestBody),
      };
    }),
  );
}

export function parseRoute(
  route: string,
  id = '',
): { method: HttpMethod; path: string } {
  const [method, pattern] = route.split(' ');
  return {
    method: method.toLowerCase() as HttpMethod,
    path: pattern.replace(/\{\w+\}/g, () => id),
  };
}
