import { emailField, joinTeamBody, renameTeamBody, type NewInvitation } from '@pomona/protocol';
import * as z from 'zod/mini';
import { codeInput, emailInput } from '@/components/accounts/inputs';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { IconButton } from '@/components/IconButton';
import { QuestionSheet } from '@/components/QuestionSheet';
import { blankAsNull } from '@/lib/blankAsNull';
import { invite, joinTeam, leaveTeam, renameTeam } from '@/teams/queries';

const inviteForm = z.object({ email: blankAsNull(emailField) });

export function InviteButton({ onInvited }: { onInvited: (invitation: NewInvitation) => void }) {
  return (
    <FormSheet
      opener={(opens) => (
        <Button variant="primary" icon="person-add-outline" label="Invite someone" {...opens} />
      )}
      title="Invite someone"
      message="They will see all your Macs, with their logs and alerts. They can change nothing until you allow it."
      verb="Invite"
      schema={inviteForm}
      initial={{ email: '' }}
      fields={[
        {
          ...emailInput,
          placeholder: 'them@example.com',
          autoComplete: 'off',
          hint: 'Leave it empty for a code that works with any address.',
        },
      ]}
      send={({ email }) => invite(email).then(onInvited)}
    />
  );
}

export function JoinButton() {
  return (
    <FormSheet
      opener={(opens) => <Button icon="enter-outline" label="Join a team" {...opens} />}
      title="Join a team"
      message="You will see the team’s Macs. Your own stay private to you."
      verb="Join"
      schema={joinTeamBody}
      initial={{ code: '' }}
      fields={[{ ...codeInput, label: 'Invitation code' }]}
      send={joinTeam}
    />
  );
}

export function RenameTeamButton({ name }: { name: string }) {
  return (
    <FormSheet
      opener={(opens) => <IconButton icon="create-outline" label="Rename team" {...opens} />}
      title="Rename team"
      schema={renameTeamBody}
      initial={{ name }}
      fields={[{ name: 'name', label: 'Name' }]}
      send={renameTeam}
    />
  );
}

export function LeaveButton({ name }: { name: string }) {
  return (
    <QuestionSheet
      opener={(opens) => (
        <Button variant="danger" icon="exit-outline" label="Leave team" {...opens} />
      )}
      title={`Leave ${name}?`}
      message="Its Macs disappear from your app. Coming back takes a new invitation."
      verb="Leave"
      act={leaveTeam}
    />
  );
}

/** For an owner whom everyone else has left. */
export function EndTeamButton() {
  return (
    <QuestionSheet
      opener={(opens) => (
        <Button variant="danger" icon="exit-outline" label="End team" {...opens} />
      )}
      title="End this team?"
      message="Its open invitations stop working. Your Macs stay yours, and you can join another team."
      verb="End team"
      act={leaveTeam}
    />
  );
}
