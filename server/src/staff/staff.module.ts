import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { StaffController } from './staff.controller.js';
import { StaffService } from './staff.service.js';

@Module({
  imports: [MailModule],
  controllers: [StaffController],
  providers: [StaffService],
})
export class StaffModule {}
