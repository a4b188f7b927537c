import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Actor } from './actor.js';

type AccessRule = 'public' | 'staff' | 'admin' | 'feed';
type RouteDecorator = ReturnType<typeof applyDecorators>;

export interface AuthenticatedRequest extends FastifyRequest {
  actor?: Actor;
}

export const AccessRuleMetadata = Reflector.createDecorator<AccessRule>();

function declareAccessRule(rule: AccessRule): RouteDecorator {
  return applyDecorators(
    AccessRuleMetadata(rule),
    ApiExtension('x-access', rule),
    ...(rule === 'public' ? [] : [ApiBearerAuth()]),
  );
}

export const Public = (): RouteDecorator => declareAccessRule('public');

/** Editors and admins. The service still checks the grouping of each record. */
export const StaffOnly = (): RouteDecorator => declareAccessRule('staff');

export const AdminOnly = (): RouteDecorator => declareAccessRule('admin');

/** Callers whose bearer token is TRAFFIC_FEED_TOKEN. */
export const FeedOnly = (): RouteDecorator => declareAccessRule('feed');

export const CurrentActor = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);
