import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';

@Module({
  imports: [AccessModule, MailModule],
  controllers: [AuthController],
  providers: [AuthService],
})
export class AuthModule {}
