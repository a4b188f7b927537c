import { getPlaceIndex, type Place, searchPlaces } from '@naqous/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Settings } from '../settings/settings.js';
import { loadGazetteer } from './load-gazetteer.js';
import { type PlaceResponse, placeSchema } from './places.dto.js';

@Injectable()
export class PlacesService implements OnModuleInit {
  private places: Place[] = [];

  constructor(private readonly settings: Settings) {}

  async onModuleInit(): Promise<void> {
    this.places = await loadGazetteer(this.settings.geodataDirectory);
    getPlaceIndex(this.places).indexBatch(Infinity);
  }

  getPlaces(): Place[] {
    return this.places;
  }

  findPlaces(query: string): PlaceResponse[] {
    return searchPlaces(this.places, query).map(place =>
      placeSchema.parse(place),
    );
  }
}
