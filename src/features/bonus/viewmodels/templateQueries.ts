import type { Template } from '../../../domain/bonus/template';
import type { Repository, TemplateUsage } from '../../../storage/Repository';

// Declared once, because `useRepositoryQuery` needs a stable function.

export function readTemplates(repository: Repository): Promise<Template[]> {
  return repository.listTemplates();
}

export function readTemplateUsage(
  repository: Repository,
): Promise<TemplateUsage[]> {
  return repository.listTemplateUsage();
}
