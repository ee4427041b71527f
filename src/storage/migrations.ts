/**
 * Migration N is at index N - 1, one statement a string. A released migration
 * never changes, so its limits are literals and not the domain's constants.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE templates (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
      base_salary_minor INTEGER NOT NULL CHECK (base_salary_minor >= 0),
      salary_type TEXT NOT NULL CHECK (salary_type IN ('daily', 'annual')),
      work_days_per_year INTEGER NOT NULL
        CHECK (work_days_per_year BETWEEN 1 AND 366),
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      archived_at TEXT,
      UNIQUE (id, currency)
    ) STRICT`,

    `CREATE TABLE template_stages (
      template_id TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
      stage_number INTEGER NOT NULL CHECK (stage_number BETWEEN 1 AND 40),
      amount_minor INTEGER NOT NULL CHECK (amount_minor >= 0),
      PRIMARY KEY (template_id, stage_number)
    ) STRICT, WITHOUT ROWID`,

    // The foreign key blocks both deleting a used template and changing its currency.
    `CREATE TABLE day_logs (
      id TEXT PRIMARY KEY NOT NULL,
      date TEXT NOT NULL UNIQUE CHECK (date IS date(date, '+0 days')),
      template_id TEXT NOT NULL,
      currency TEXT NOT NULL,
      stage_count INTEGER NOT NULL CHECK (stage_count BETWEEN 0 AND 99),
      is_worked_day INTEGER NOT NULL CHECK (is_worked_day IN (0, 1)),
      bonus_minor INTEGER NOT NULL CHECK (bonus_minor >= 0),
      day_pay_minor INTEGER NOT NULL CHECK (day_pay_minor >= 0),
      daily_rate_minor INTEGER NOT NULL CHECK (daily_rate_minor >= 0),
      stage_amounts_minor_json TEXT NOT NULL
        CHECK (json_array_length(stage_amounts_minor_json) BETWEEN 1 AND 40),
      note TEXT NOT NULL CHECK (length(note) <= 500),
      FOREIGN KEY (template_id, currency) REFERENCES templates (id, currency)
    ) STRICT`,

    'CREATE INDEX day_logs_by_template ON day_logs (template_id, currency)',

    `CREATE TABLE presets (
      id TEXT PRIMARY KEY NOT NULL,
      calculator TEXT NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      inputs_json TEXT NOT NULL,
      saved_at TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE pump_profiles (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      maker TEXT NOT NULL,
      plunger_diameter_in REAL NOT NULL CHECK (plunger_diameter_in > 0),
      stroke_in REAL NOT NULL CHECK (stroke_in > 0),
      plunger_count INTEGER NOT NULL CHECK (plunger_count > 0),
      gearbox_ratio REAL NOT NULL CHECK (gearbox_ratio > 0),
      max_hhp REAL NOT NULL CHECK (max_hhp > 0),
      iron_rating_psi INTEGER NOT NULL CHECK (iron_rating_psi > 0),
      rod_load_lbf REAL CHECK (rod_load_lbf > 0),
      idle_rpm INTEGER NOT NULL CHECK (idle_rpm > 0),
      max_engine_rpm INTEGER NOT NULL CHECK (max_engine_rpm >= idle_rpm)
    ) STRICT`,

    `CREATE TABLE pump_gears (
      profile_id TEXT NOT NULL REFERENCES pump_profiles (id) ON DELETE CASCADE,
      gear_number INTEGER NOT NULL CHECK (gear_number BETWEEN 1 AND 12),
      ratio REAL NOT NULL CHECK (ratio > 0),
      lockup_rpm INTEGER NOT NULL CHECK (lockup_rpm > 0),
      max_pressure_psi INTEGER NOT NULL CHECK (max_pressure_psi > 0),
      PRIMARY KEY (profile_id, gear_number)
    ) STRICT, WITHOUT ROWID`,
  ],
];
