import type { SQLiteDatabase } from 'expo-sqlite';

const TABLES = `
  CREATE TABLE Calculation (
    id TEXT PRIMARY KEY NOT NULL,
    tool TEXT NOT NULL,
    title TEXT NOT NULL,
    material TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT NOT NULL,
    materialParams TEXT NOT NULL,
    yieldInput TEXT,
    distanceInput TEXT,
    turnoutInput TEXT,
    result TEXT NOT NULL
  );
  CREATE INDEX CalculationByDate ON Calculation (updatedAt DESC, id);

  CREATE TABLE Segment (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    startStaFt REAL NOT NULL,
    endStaFt REAL NOT NULL,
    widthFt REAL NOT NULL,
    endWidthFt REAL,
    depthIn REAL,
    spreadRateLbSy REAL,
    label TEXT NOT NULL,
    PRIMARY KEY (calcId, id)
  );
  CREATE TABLE Ticket (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    ticketNo TEXT NOT NULL,
    quantity REAL NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (calcId, id)
  );
  CREATE TABLE Deduction (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    reason TEXT NOT NULL,
    quantity REAL NOT NULL,
    ticketId TEXT,
    note TEXT NOT NULL,
    PRIMARY KEY (calcId, id)
  );
  CREATE TABLE RunningCheck (
    calcId TEXT NOT NULL,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    segmentId TEXT NOT NULL,
    stationFt REAL NOT NULL,
    runningTotal REAL,
    loggedAt TEXT NOT NULL,
    PRIMARY KEY (calcId, id)
  );

  CREATE TABLE Draft (
    id TEXT PRIMARY KEY NOT NULL,
    calcId TEXT NOT NULL,
    tool TEXT NOT NULL,
    title TEXT NOT NULL,
    material TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE Settings (key TEXT PRIMARY KEY NOT NULL, value);
  `;

export function createFormat1(database: SQLiteDatabase): Promise<void> {
  return database.execAsync(TABLES);
}
