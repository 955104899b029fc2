import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useServer } from '@features/server';
import { TextField } from '@shared/components/TextField';
import type { NodeValues } from '../../../flow/nodeForm';
import { listBlocks } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { SuggestionRow } from './SuggestionRow';

interface NameFieldProps {
  control: Control<NodeValues>;
  name: 'roleName' | 'channelName';
  label: string;
  hint: string;
}

/** The name of a role or a channel. It suggests those of the flow and of the current server. */
export function NameField(props: NameFieldProps): ReactElement {
  const { serverId } = useFlowEditor();
  const { control, name } = props;
  return (
    <View className="gap-2">
      <TextField
        {...props}
        icon={name === 'roleName' ? 'tag-outline' : 'pound'}
        autoCapitalize={name === 'roleName' ? 'words' : 'none'}
        autoCorrect={false}
      />
      {serverId === undefined ? (
        <Suggestions control={control} name={name} serverNames={[]} />
      ) : (
        <ServerSuggestions control={control} name={name} serverId={serverId} />
      )}
    </View>
  );
}

type FieldProps = Pick<NameFieldProps, 'control' | 'name'>;

function ServerSuggestions({
  serverId,
  ...props
}: FieldProps & { serverId: string }): ReactElement {
  const { roles = [], channels = [] } = useServer(serverId).data ?? {};
  const items =
    props.name === 'roleName'
      ? roles.filter(({ id, botId }) => id !== serverId && botId === undefined)
      : channels.filter(({ type }) => type === 'text');
  return <Suggestions {...props} serverNames={items.map(({ name }) => name)} />;
}

function Suggestions({
  control,
  name,
  serverNames,
}: FieldProps & { serverNames: string[] }): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const flowNames = listBlocks(useFlowEditor().flow).flatMap(block => block[name] || []);
  return (
    <SuggestionRow
      suggestions={[...new Set([...flowNames, ...serverNames])].map(item => ({
        label: name === 'channelName' ? `#${item}` : item,
        value: item,
      }))}
      selectedValue={value}
      onSelect={onChange}
    />
  );
}
