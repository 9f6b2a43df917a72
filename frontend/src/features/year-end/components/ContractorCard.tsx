import { Field } from '@/components/form';
import { Card, Divider, FigureLine, optionsOf, SelectBox, Toggle } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { formatMoney } from '@bookkeeping/core/model';
import {
  answerContractor,
  CONTRACTOR_KINDS,
  type ContractorYear,
} from '@bookkeeping/core/year-end';

const KINDS = optionsOf(CONTRACTOR_KINDS);

export function ContractorCard({ paid, year }: { paid: ContractorYear; year: number }) {
  const { contractor, paid_cents, direct_cents, exemption, isSent } = paid;
  const save = useSave();
  const answer = (answers: Parameters<typeof answerContractor>[2]) =>
    save(answerContractor(contractor, year, answers));
  const rest = paid_cents - direct_cents;
  const beside = rest > 0 ? `, without ${formatMoney(rest)} by card or platform` : '';

  return (
    <Card role="group" aria-label={contractor.name}>
      <FigureLine
        total
        label={contractor.name}
        hint={exemption ? 'Needs no form' : `For box 1 of their 1099-NEC${beside}`}
        value={formatMoney(direct_cents)}
      />
      <Divider />
      <Field label="They are">
        <SelectBox
          label="They are"
          options={KINDS}
          value={contractor.kind}
          onChange={(kind) => answer({ kind })}
        />
      </Field>
      {!exemption && (
        <>
          <Toggle
            label="I have their W-9"
            value={contractor.has_w9}
            onChange={(has_w9) => answer({ has_w9 })}
          />
          <Toggle
            label="1099-NEC sent"
            value={isSent}
            onChange={(sent) => answer({ isSent: sent })}
          />
        </>
      )}
    </Card>
  );
}
