import { Module } from '@nestjs/common';
import { RailClient } from './rail-client';
import { RailStore } from './rail-store';
import { ReasonStore } from './reason-store';

@Module({
  providers: [RailClient, RailStore, ReasonStore],
  exports: [RailClient, RailStore, ReasonStore],
})
export class ProviderModule {}
