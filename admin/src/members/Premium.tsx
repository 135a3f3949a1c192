import { zodResolver } from '@hookform/resolvers/zod';
import { curationApi, type MemberStanding, premiumGrant } from '@intro-network/contracts/curation';
import { useForm } from 'react-hook-form';

import { call } from '../core/api';
import { nameOf } from '../core/wording';
import { AskFirst } from '../kit/AskFirst';
import { Field } from '../kit/Field';

const USUAL_DAYS = 30;

export function Premium({ member }: { member: MemberStanding }) {
  const [name, params] = [nameOf(member), { id: member.id }];
  const form = useForm({
    resolver: zodResolver(premiumGrant),
    defaultValues: { days: USUAL_DAYS },
  });

  return (
    <>
      <AskFirst
        label="Grant Premium"
        question={`Grant Premium to ${name}?`}
        validate={() => form.trigger(undefined, { shouldFocus: true })}
        write={() => call(curationApi.grantPremium, { params, body: form.getValues() })}
        done={`Granted Premium to ${name}.`}>
        <Field
          label="Days"
          hint="Added to any time they have left."
          error={form.formState.errors.days}>
          {control => (
            <input {...control} {...form.register('days', { valueAsNumber: true })} type="number" />
          )}
        </Field>
      </AskFirst>
      {member.premiumUntil && (
        <AskFirst
          label="End Premium"
          question={`End Premium for ${name}?`}
          write={() => call(curationApi.endPremium, { params })}
          done={`Ended Premium for ${name}.`}>
          <p>It ends now. What they made with it is kept.</p>
        </AskFirst>
      )}
    </>
  );
}
