import { appendJournalEntry } from '../journal/journal-repository';
import type { NewJournalEntry } from '../journal/types';
import type { Database } from '../services';
import { saveSession } from './session-repository';
import type { Session } from './types';

/** Writes sessions with their journal entries. What a failed write held goes into the next one. */
export class SessionWriter {
  private readonly pendingSessions = new Map<string, Session>();
  private pendingEntries: NewJournalEntry[] = [];

  constructor(private readonly database: Database) {}

  queueEntry(entry: NewJournalEntry): void {
    this.pendingEntries.push(entry);
  }

  writeSession(session: Session): void {
    this.pendingSessions.set(session.id, session);
    this.database.transaction((transaction) => {
      this.pendingSessions.forEach((pendingSession) => saveSession(transaction, pendingSession));
      this.pendingEntries.forEach((entry) => appendJournalEntry(transaction, entry));
    });
    this.pendingSessions.clear();
    this.pendingEntries = [];
  }
}
