import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../access/access.decorators.js';
import {
  type PlaceResponse,
  placeSchema,
  type PlacesQuery,
  placesQuerySchema,
} from './places.dto.js';
import { PlacesService } from './places.service.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly placesService: PlacesService) {}

  @Get()
  @Public()
  @ApiOkResponse({
    standardSchema: placeSchema.array(),
    description: 'Best match first',
  })
  findPlaces(
    @Query({ schema: placesQuerySchema }) query: PlacesQuery,
  ): PlaceResponse[] {
    return this.placesService.findPlaces(query.q);
  }
}
