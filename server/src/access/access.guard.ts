import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../errors/api-error.js';
import { Settings } from '../settings/settings.js';
import {
  AccessRuleMetadata,
  type AuthenticatedRequest,
} from './access.decorators.js';
import type { Actor } from './actor.js';
import { SessionsRepository } from './sessions.repository.js';
import { areSecretsEqual, getBearerToken } from './tokens.js';

/** Applies each route's access rule, and refuses a route that declares none. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsRepository,
    private readonly settings: Settings,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.getAllAndOverride(AccessRuleMetadata, [
      context.getHandler(),
      context.getClass(),
    ]);
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = getBearerToken(request);
    switch (rule) {
      case 'public':
        return true;
      case 'feed':
        this.assertFeedToken(token);
        return true;
      case 'staff':
      case 'admin':
        request.actor = await this.getActor(token);
        if (rule === 'admin' && request.actor.role !== 'admin') {
          throw new ApiError('admin_required', 'The route is for admins only');
        }
        return true;
      default:
        throw new Error(
          `${context.getClass().name}.${context.getHandler().name} declares no access rule`,
        );
    }
  }

  private assertFeedToken(token: string): void {
    const { trafficFeedToken } = this.settings;
    if (!trafficFeedToken || !areSecretsEqual(token, trafficFeedToken)) {
      throw new ApiError('unauthenticated', 'The feed token is not valid');
    }
  }

  /** Throws `unauthenticated` unless `token` belongs to an active session. */
  async getActor(token: string): Promise<Actor> {
    const actor = token && (await this.sessions.findActor(token));
    if (!actor) {
      throw new ApiError(
        'unauthenticated',
        'The session token is missing, expired or revoked',
      );
    }
    return actor;
  }
}
