label: Time
picker: clock
default: 15:00
items:
  00:00:
    target: Mitternacht
    english: midnight
  00:15:
    target: null Uhr fünfzehn
    english: 12:15 am
  00:30:
    target: null Uhr dreißig
    english: 12:30 am
  00:45:
    target: null Uhr fünfundvierzig
    english: 12:45 am
  01:00:
    target: ein Uhr nachts
    english: 1 am
  01:15:
    target: ein Uhr fünfzehn nachts
    english: 1:15 am
  01:30:
    target: ein Uhr dreißig nachts
    english: 1:30 am
  01:45:
    target: ein Uhr fünfundvierzig nachts
    english: 1:45 am
  02:00:
    target: zwei Uhr nachts
    english: 2 am
  02:15:
    target: zwei Uhr fünfzehn nachts
    english: 2:15 am
  02:30:
    target: zwei Uhr dreißig nachts
    english: 2:30 am
  02:45:
    target: zwei Uhr fünfundvierzig nachts
    english: 2:45 am
  03:00:
    target: drei Uhr nachts
    english: 3 am
  03:15:
    target: drei Uhr fünfzehn nachts
    english: 3:15 am
  03:30:
    target: drei Uhr dreißig nachts
    english: 3:30 am
  03:45:
    target: drei Uhr fünfundvierzig nachts
    english: 3:45 am
  04:00:
    target: vier Uhr früh
    english: 4 am
  04:15:
    target: vier Uhr fünfzehn früh
    english: 4:15 am
  04:30:
    target: vier Uhr dreißig früh
    english: 4:30 am
  04:45:
    target: vier Uhr fünfundvierzig früh
    english: 4:45 am
  05:00:
    target: fünf Uhr früh
    english: 5 am
  05:15:
    target: fünf Uhr fünfzehn früh
    english: 5:15 am
  05:30:
    target: fünf Uhr dreißig früh
    english: 5:30 am
  05:45:
    target: fünf Uhr fünfundvierzig früh
    english: 5:45 am
  06:00:
    target: sechs Uhr früh
    english: 6 am
  06:15:
    target: sechs Uhr fünfzehn früh
    english: 6:15 am
  06:30:
    target: sechs Uhr dreißig früh
    english: 6:30 am
  06:45:
    target: sechs Uhr fünfundvierzig früh
    english: 6:45 am
  07:00:
    target: sieben Uhr morgens
    english: 7 am
  07:15:
    target: sieben Uhr fünfzehn morgens
    english: 7:15 am
  07:30:
    target: sieben Uhr dreißig morgens
    english: 7:30 am
  07:45:
    target: sieben Uhr fünfundvierzig morgens
    english: 7:45 am
  08:00:
    target: acht Uhr morgens
    english: 8 am
  08:15:
    target: acht Uhr fünfzehn morgens
    english: 8:15 am
  08:30:
    target: acht Uhr dreißig morgens
    english: 8:30 am
  08:45:
    target: acht Uhr fünfundvierzig morgens
    english: 8:45 am
  09:00:
    target: neun Uhr morgens
    english: 9 am
  09:15:
    target: neun Uhr fünfzehn morgens
    english: 9:15 am
  09:30:
    target: neun Uhr dreißig morgens
    english: 9:30 am
  09:45:
    target: neun Uhr fünfundvierzig morgens
    english: 9:45 am
  10:00:
    target: zehn Uhr vormittags
    english: 10 am
  10:15:
    target: zehn Uhr fünfzehn vormittags
    english: 10:15 am
  10:30:
    target: zehn Uhr dreißig vormittags
    english: 10:30 am
  10:45:
    target: zehn Uhr fünfundvierzig vormittags
    english: 10:45 am
  11:00:
    target: elf Uhr vormittags
    english: 11 am
  11:15:
    target: elf Uhr fünfzehn vormittags
    english: 11:15 am
  11:30:
    target: elf Uhr dreißig vormittags
    english: 11:30 am
  11:45:
    target: elf Uhr fünfundvierzig vormittags
    english: 11:45 am
  12:00:
    target: zwölf Uhr mittags
    english: 12 pm
  12:15:
    target: zwölf Uhr fünfzehn
    english: 12:15 pm
  12:30:
    target: zwölf Uhr dreißig
    english: 12:30 pm
  12:45:
    target: zwölf Uhr fünfundvierzig
    english: 12:45 pm
  13:00:
    target: dreizehn Uhr
    english: 1 pm
  13:15:
    target: dreizehn Uhr fünfzehn
    english: 1:15 pm
  13:30:
    target: dreizehn Uhr dreißig
    english: 1:30 pm
  13:45:
    target: dreizehn Uhr fünfundvierzig
    english: 1:45 pm
  14:00:
    target: vierzehn Uhr
    english: 2 pm
  14:15:
    target: vierzehn Uhr fünfzehn
    english: 2:15 pm
  14:30:
    target: vierzehn Uhr dreißig
    english: 2:30 pm
  14:45:
    target: vierzehn Uhr fünfundvierzig
    english: 2:45 pm
  15:00:
    target: fünfzehn Uhr
    english: 3 pm
  15:15:
    target: fünfzehn Uhr fünfzehn
    english: 3:15 pm
  15:30:
    target: fünfzehn Uhr dreißig
    english: 3:30 pm
  15:45:
    target: fünfzehn Uhr fünfundvierzig
    english: 3:45 pm
  16:00:
    target: sechzehn Uhr
    english: 4 pm
  16:15:
    target: sechzehn Uhr fünfzehn
    english: 4:15 pm
  16:30:
    target: sechzehn Uhr dreißig
    english: 4:30 pm
  16:45:
    target: sechzehn Uhr fünfundvierzig
    english: 4:45 pm
  17:00:
    target: siebzehn Uhr
    english: 5 pm
  17:15:
    target: siebzehn Uhr fünfzehn
    english: 5:15 pm
  17:30:
    target: siebzehn Uhr dreißig
    english: 5:30 pm
  17:45:
    target: siebzehn Uhr fünfundvierzig
    english: 5:45 pm
  18:00:
    target: achtzehn Uhr
    english: 6 pm
  18:15:
    target: achtzehn Uhr fünfzehn
    english: 6:15 pm
  18:30:
    target: achtzehn Uhr dreißig
    english: 6:30 pm
  18:45:
    target: achtzehn Uhr fünfundvierzig
    english: 6:45 pm
  19:00:
    target: neunzehn Uhr
    english: 7 pm
  19:15:
    target: neunzehn Uhr fünfzehn
    english: 7:15 pm
  19:30:
    target: neunzehn Uhr dreißig
    english: 7:30 pm
  19:45:
    target: neunzehn Uhr fünfundvierzig
    english: 7:45 pm
  20:00:
    target: zwanzig Uhr
    english: 8 pm
  20:15:
    target: zwanzig Uhr fünfzehn
    english: 8:15 pm
  20:30:
    target: zwanzig Uhr dreißig
    english: 8:30 pm
  20:45:
    target: zwanzig Uhr fünfundvierzig
    english: 8:45 pm
  21:00:
    target: einundzwanzig Uhr
    english: 9 pm
  21:15:
    target: einundzwanzig Uhr fünfzehn
    english: 9:15 pm
  21:30:
    target: einundzwanzig Uhr dreißig
    english: 9:30 pm
  21:45:
    target: einundzwanzig Uhr fünfundvierzig
    english: 9:45 pm
  22:00:
    target: zweiundzwanzig Uhr
    english: 10 pm
  22:15:
    target: zweiundzwanzig Uhr fünfzehn
    english: 10:15 pm
  22:30:
    target: zweiundzwanzig Uhr dreißig
    english: 10:30 pm
  22:45:
    target: zweiundzwanzig Uhr fünfundvierzig
    english: 10:45 pm
  23:00:
    target: dreiundzwanzig Uhr
    english: 11 pm
  23:15:
    target: dreiundzwanzig Uhr fünfzehn
    english: 11:15 pm
  23:30:
    target: dreiundzwanzig Uhr dreißig
    english: 11:30 pm
  23:45:
    target: dreiundzwanzig Uhr fünfundvierzig
    english: 11:45 pm
