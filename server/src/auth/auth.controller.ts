import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
  Req,
} from '@nestjs/common';
import {
  ApiAcceptedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import {
  CurrentActor,
  Public,
  StaffOnly,
} from '../access/access.decorators.js';
import type { Actor } from '../access/actor.js';
import { HourlyRateLimit } from '../access/rate-limits.js';
import { getBearerToken } from '../access/tokens.js';
import { type StaffUser, staffUserSchema } from '../staff/staff.dto.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type Session,
  sessionSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('request')
  @Public()
  @HourlyRateLimit('signIn')
  @HttpCode(HttpStatus.ACCEPTED)
  @ApiAcceptedResponse()
  requestCode(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @Ip() ip: string,
  ): Promise<void> {
    return this.auth.requestCode(email, ip);
  }

  @Post('verify')
  @Public()
  @HourlyRateLimit('signIn')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  verifyCode(
    @Body({ schema: codeVerificationSchema }) body: CodeVerification,
    @Ip() ip: string,
  ): Promise<Session> {
    return this.auth.verifyCode(body, ip);
  }

  @Get('me')
  @StaffOnly()
  @ApiOkResponse({ standardSchema: staffUserSchema })
  getCurrentUser(@CurrentActor() actor: Actor): StaffUser {
    return actor;
  }

  @Post('sign-out')
  @StaffOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.auth.signOut(getBearerToken(request));
  }
}
