import type { Template } from '../../../domain/bonus/template';
import type { Option } from '../../../shared/overlays/OptionSheet';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import type { RepositoryWriter } from '../../../shared/services/useRepositoryWrite';
import { useServices } from '../../../shared/services/useServices';
import type { TemplateUsage } from '../../../storage/Repository';

type Editor = {
  /** Undefined for a template that is not saved yet, which has no menu. */
  usage: TemplateUsage | undefined;
  writer: RepositoryWriter;
  openDuplicate(): void;
  recalculate(): Promise<void>;
  leaveScreen(): void;
};

/** Returns the function that opens the template editor's menu. */
export function useTemplateMenu({
  usage,
  writer,
  openDuplicate,
  recalculate,
  leaveScreen,
}: Editor): () => Promise<void> {
  const { getNow } = useServices();
  const { confirm, choose } = useDialogs();
  const showToast = useToast();

  async function toggleArchived({
    id,
    name,
    archivedAt,
  }: Template): Promise<void> {
    const result = await writer.write(repository =>
      repository.setTemplateArchivedAt(
        id,
        archivedAt === null ? getNow().toISOString() : null,
      ),
    );
    if (result.status === 'done') {
      showToast({
        message: `${archivedAt === null ? 'Archived' : 'Unarchived'} “${name}”`,
      });
    }
  }

  async function offerArchive(template: Template): Promise<void> {
    const isArchived = template.archivedAt !== null;
    const isConfirmed = await confirm({
      title: 'This template is in use',
      message: `Logged days use it, so it cannot be deleted. ${isArchived ? 'It is already archived.' : 'Archive it to hide it from the picker and keep those days.'}`,
      confirmLabel: isArchived ? 'OK' : 'Archive',
      cancelLabel: isArchived ? null : 'Cancel',
    });
    if (isConfirmed && !isArchived) {
      await toggleArchived(template);
    }
  }

  async function deleteTemplate({
    template,
    dayLogCount,
  }: TemplateUsage): Promise<void> {
    if (dayLogCount > 0) {
      await offerArchive(template);
      return;
    }
    const isConfirmed = await confirm({
      title: 'Delete this template?',
      message: `“${template.name}” will be removed from this phone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await writer.write(repository =>
      repository.deleteTemplate(template.id),
    );
    if (result.status === 'done' && result.value === 'deleted') {
      showToast({ message: `Deleted “${template.name}”` });
      leaveScreen();
    }
  }

  return async () => {
    if (!usage) {
      return;
    }
    const { template, dayLogCount } = usage;
    const isArchived = template.archivedAt !== null;
    const recalculateOption: Option<() => unknown> = {
      value: recalculate,
      icon: 'refresh-cw',
      label: 'Recalculate',
      description: 'Apply these rates to past days.',
    };
    const runAction = await choose<() => unknown>(template.name, {
      options: [
        { value: openDuplicate, icon: 'copy', label: 'Duplicate' },
        ...(dayLogCount > 0 ? [recalculateOption] : []),
        {
          value: () => toggleArchived(template),
          icon: 'archive',
          label: isArchived ? 'Unarchive' : 'Archive',
        },
        {
          value: () => deleteTemplate(usage),
          icon: 'trash-2',
          label: 'Delete',
          isDestructive: true,
        },
      ],
    });
    await runAction?.();
  };
}
