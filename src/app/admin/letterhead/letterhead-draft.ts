import { computed, inject } from '@angular/core';
import { changeTo } from '../../../rules/records/changes';
import { INPUTS } from '../../../rules/records/inputs';
import { letterheadId } from '../../../rules/records/letterhead';
import { findRow } from '../../../rules/records/record-source';
import { message } from '../../../words/message';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import type { SaveRequest } from '../../data/save-request';
import { fieldsToSend, optionalField, textField } from '../../ui/field';

export class LetterheadDraft {
  private readonly hotel = inject(Hotel);
  private readonly id = letterheadId(this.hotel.me().propertyId);
  private readonly held = computed(() => findRow(this.hotel.view().records, 'Letterhead', this.id));

  readonly form = {
    logo: optionalField(INPUTS.Letterhead.logo, () => this.held()?.logo),
    address: textField(INPUTS.Letterhead.address, () => this.held()?.address),
    contactLine: textField(INPUTS.Letterhead.contactLine, () => this.held()?.contactLine),
    terms: textField(INPUTS.Letterhead.terms, () => this.held()?.terms),
  };
  readonly fields = Object.values(this.form);

  constructor() {
    void inject(Connection).store.open(this.id);
  }

  save(): SaveRequest {
    const target = this.held() ?? { id: this.id, version: 0 };
    return {
      title: message('terms.entity.Letterhead'),
      changes: changeTo('Letterhead', target, fieldsToSend(this.form, false)),
    };
  }
}
