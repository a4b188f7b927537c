import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { FeedOnly } from '../access/access.decorators.js';
import {
  type ObservationsRequest,
  observationsRequestSchema,
  type ObservationsResponse,
  observationsResponseSchema,
} from './observations.dto.js';
import { ObservationsService } from './observations.service.js';

@ApiTags('traffic')
@Controller('traffic/observations')
export class ObservationsController {
  constructor(private readonly service: ObservationsService) {}

  @Post()
  @FeedOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: observationsResponseSchema })
  recordObservations(
    @Body({ schema: observationsRequestSchema }) body: ObservationsRequest,
  ): Promise<ObservationsResponse> {
    return this.service.recordObservations(body.observations);
  }
}
