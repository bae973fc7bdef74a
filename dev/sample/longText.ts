import type {Complaint} from '@/entities/complaint/complaint';
import type {Customer} from '@/entities/customer/customer';

/** Repeats `filler` after `text`, up to `maxLength` characters. */
function lengthenText(text: string, filler: string, maxLength: number): string {
  return text.padEnd(maxLength, filler).trim();
}

export function lengthenCustomer(customer: Customer): Customer {
  return {
    ...customer,
    name: lengthenText(
      customer.name ?? 'Dr Maximiliana',
      ' Featherstonehaugh-Cholmondeley and the Wolfeschlegelstein family',
      80,
    ),
    address: lengthenText(
      customer.address,
      ', The Old Coach House, rear entrance by the Community Gardens',
      200,
    ),
    paperType: lengthenText(
      customer.paperType,
      ' International Weekend Edition Extra',
      40,
    ),
    copies: 20,
    notes: lengthenText(
      '',
      'Go through the second gate, past the greenhouse, and leave it in the blue box behind the bench. ',
      500,
    ),
  };
}

export function lengthenComplaint(complaint: Complaint): Complaint {
  const filler = '. Rang the office twice about it and asked for a credit';
  return {...complaint, text: lengthenText(complaint.text, filler, 500)};
}
