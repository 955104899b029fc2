import type { ReactElement } from 'react';
import { ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { DeleteRow } from '@shared/components/DangerRow';
import { EditorForm } from '@shared/components/EditorForm';
import { ListGroup } from '@shared/components/ListGroup';
import { MissingState } from '@shared/components/MissingState';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { createCategorySchema } from '../../input';

const CATEGORY_ROUTE = '/servers/{serverId}/categories/{categoryId}';

export function EditCategoryScreen({ route }: ScreenProps<'EditCategory'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, categoryId } = route.params;
  return (
    <ServerScreen
      serverId={serverId}
      title={t(categoryId ? 'channels.category' : 'channels.newCategory')}
    >
      {({ categories }) => {
        const category = categories.find(({ id }) => id === categoryId);
        return categoryId && !category ? (
          <MissingState />
        ) : (
          <CategoryForm serverId={serverId} category={category} />
        );
      }}
    </ServerScreen>
  );
}

function CategoryForm({
  serverId,
  category,
}: {
  serverId: string;
  category?: Schemas['Category'];
}): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const form = useSubmitForm({
    schema: createCategorySchema(t),
    defaultValues: { name: category?.name ?? '' },
    errorFields: { invalid_name: 'name', invalid_text: 'name' },
    onSubmit: async body => {
      await (category
        ? http('patch', CATEGORY_ROUTE, { path: { serverId, categoryId: category.id }, body })
        : http('post', '/servers/{serverId}/categories', { path: { serverId }, body }));
      await cache.refresh();
      closeScreen();
    },
  });

  return (
    <EditorForm
      form={form}
      submitLabel={t(category ? 'common.save' : 'channels.createCategory')}
      footer={
        category && (
          <ListGroup>
            <DeleteRow
              label={t('channels.deleteCategory')}
              name={category.name}
              description={t('channels.deleteCategoryDescription')}
              perform={() =>
                http('delete', CATEGORY_ROUTE, { path: { serverId, categoryId: category.id } })
                  .then(cache.refresh)
                  .then(closeScreen)
              }
            />
          </ListGroup>
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('channels.categoryName')}
        icon="folder-outline"
        autoFocus={!category}
        onSubmitEditing={form.submit}
      />
    </EditorForm>
  );
}
