import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Public } from '../access/access.decorators.js';
import {
  type CatalogueQuery,
  catalogueQuerySchema,
  catalogueSchema,
} from './catalogue.dto.js';
import { CatalogueService } from './catalogue.service.js';

const decompress = promisify(gunzip);

/** Matches `gzip` in Accept-Encoding unless its quality is zero. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

@Controller('catalogue')
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: catalogueSchema })
  async getCatalogue(
    @Query({ schema: catalogueQuerySchema }) { since }: CatalogueQuery,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const page = await this.catalogue.getCompressedPage(since);
    reply.type('application/json; charset=utf-8');
    if (!ACCEPTS_GZIP_PATTERN.test(request.headers['accept-encoding'] ?? '')) {
      return decompress(page);
    }
    reply.header('content-encoding', 'gzip');
    return page;
  }
}
