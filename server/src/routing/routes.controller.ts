import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { Public } from '../access/access.decorators.js';
import {
  type RoutesRequest,
  routesRequestSchema,
  type RoutesResponse,
  routesResponseSchema,
} from './routes.dto.js';
import { RoutesService } from './routes.service.js';

@ApiTags('routes')
@Controller('routes')
export class RoutesController {
  constructor(private readonly service: RoutesService) {}

  /** POST keeps the visitor's position out of URLs, and so out of proxy logs. */
  @Post()
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: routesResponseSchema })
  findRoutes(
    @Body({ schema: routesRequestSchema }) body: RoutesRequest,
  ): RoutesResponse {
    return { routes: this.service.findRoutes(body.origin, body.destinations) };
  }
}
