import type { SalaryType, Template } from '../../domain/bonus/template';
import type { SqlDatabase, SqlRow, SqlStatement } from '../SqlDatabase';
import {
  buildDeletes,
  buildInserts,
  buildUpserts,
  ORDER_BY_NAME,
  selectRows,
} from './statements';

type TemplateRow = {
  id: string;
  name: string;
  currency: string;
  base_salary_minor: number;
  salary_type: SalaryType;
  work_days_per_year: number;
  created_at: string;
  updated_at: string;
  archived_at: string | null;
};

function toTemplateRow(template: Template): TemplateRow {
  return {
    id: template.id,
    name: template.name,
    currency: template.currency,
    base_salary_minor: template.baseSalaryMinor,
    salary_type: template.salaryType,
    work_days_per_year: template.workDaysPerYear,
    created_at: template.createdAt,
    updated_at: template.updatedAt,
    archived_at: template.archivedAt,
  };
}

function toStageRows(template: Template): SqlRow[] {
  return template.stageAmountsMinor.map((amountMinor, stageIndex) => ({
    template_id: template.id,
    stage_number: stageIndex + 1,
    amount_minor: amountMinor,
  }));
}

export async function selectTemplates(
  database: SqlDatabase,
): Promise<Template[]> {
  const rows = await selectRows<TemplateRow & { amounts_json: string }>(
    database,
    `SELECT *, (
      SELECT json_group_array(amount_minor ORDER BY stage_number)
      FROM template_stages WHERE template_id = templates.id
    ) AS amounts_json
    FROM templates ${ORDER_BY_NAME}`,
  );
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    currency: row.currency,
    baseSalaryMinor: row.base_salary_minor,
    salaryType: row.salary_type,
    workDaysPerYear: row.work_days_per_year,
    stageAmountsMinor: JSON.parse(row.amounts_json),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    archivedAt: row.archived_at,
  }));
}

export function buildTemplateWrites(templates: Template[]): SqlStatement[] {
  const ids = templates.map(template => template.id);
  return [
    ...buildUpserts('templates', templates.map(toTemplateRow)),
    ...buildDeletes('template_stages', 'template_id', ids),
    ...buildInserts('template_stages', templates.flatMap(toStageRows)),
  ];
}
