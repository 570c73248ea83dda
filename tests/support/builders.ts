import { randomUUID } from 'node:crypto';

import type { Application, Notification, Offer, User } from '@/lib/api/generated';

const CREATED_AT = '2027-01-05T08:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    role: 'professional',
    email: 'zoe@example.org',
    locale: 'en',
    timeZone: 'Europe/Paris',
    pushEnabled: true,
    createdAt: CREATED_AT,
    onboarding: {
      hasProfile: true,
      hasDocument: true,
      hasPendingMembership: false,
      hasAcceptedMembership: true,
    },
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: randomUUID(),
    institutionId: randomUUID(),
    institutionName: 'Hôpital des Tilleuls',
    institutionAddress: '12 rue des Lilas, Lyon',
    department: 'Cardiology',
    type: 'replacement',
    profession: 'nurse',
    start: '2027-01-15T07:00:00+01:00',
    end: '2027-01-15T15:00:00+01:00',
    durationMinutes: 480,
    seats: 1,
    filled: 0,
    status: 'open',
    instantBooking: false,
    breakMinutes: 0,
    currency: 'EUR',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildApplication(offer: Offer, overrides: Partial<Application> = {}): Application {
  return {
    id: randomUUID(),
    offerId: offer.id,
    userId: randomUUID(),
    status: 'selected',
    createdAt: CREATED_AT,
    offer,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'offer_published',
    title: 'New offer',
    body: 'Cardiology, 15 January',
    silent: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
