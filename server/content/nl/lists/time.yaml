label: Time
picker: clock
default: 09:00
items:
  00:00:
    target: middernacht
    english: midnight
  00:15:
    target: kwart over twaalf ’s nachts
    english: 12:15 am
  00:30:
    target: half één ’s nachts
    english: 12:30 am
  00:45:
    target: kwart voor één ’s nachts
    english: 12:45 am
  01:00:
    target: één uur ’s nachts
    english: 1 am
  01:15:
    target: kwart over één ’s nachts
    english: 1:15 am
  01:30:
    target: half twee ’s nachts
    english: 1:30 am
  01:45:
    target: kwart voor twee ’s nachts
    english: 1:45 am
  02:00:
    target: twee uur ’s nachts
    english: 2 am
  02:15:
    target: kwart over twee ’s nachts
    english: 2:15 am
  02:30:
    target: half drie ’s nachts
    english: 2:30 am
  02:45:
    target: kwart voor drie ’s nachts
    english: 2:45 am
  03:00:
    target: drie uur ’s nachts
    english: 3 am
  03:15:
    target: kwart over drie ’s nachts
    english: 3:15 am
  03:30:
    target: half vier ’s nachts
    english: 3:30 am
  03:45:
    target: kwart voor vier ’s nachts
    english: 3:45 am
  04:00:
    target: vier uur ’s nachts
    english: 4 am
  04:15:
    target: kwart over vier ’s nachts
    english: 4:15 am
  04:30:
    target: half vijf ’s nachts
    english: 4:30 am
  04:45:
    target: kwart voor vijf ’s nachts
    english: 4:45 am
  05:00:
    target: vijf uur ’s ochtends
    english: 5 am
  05:15:
    target: kwart over vijf ’s ochtends
    english: 5:15 am
  05:30:
    target: half zes ’s ochtends
    english: 5:30 am
  05:45:
    target: kwart voor zes ’s ochtends
    english: 5:45 am
  06:00:
    target: zes uur ’s ochtends
    english: 6 am
  06:15:
    target: kwart over zes ’s ochtends
    english: 6:15 am
  06:30:
    target: half zeven ’s ochtends
    english: 6:30 am
  06:45:
    target: kwart voor zeven ’s ochtends
    english: 6:45 am
  07:00:
    target: zeven uur ’s ochtends
    english: 7 am
  07:15:
    target: kwart over zeven ’s ochtends
    english: 7:15 am
  07:30:
    target: half acht ’s ochtends
    english: 7:30 am
  07:45:
    target: kwart voor acht ’s ochtends
    english: 7:45 am
  08:00:
    target: acht uur ’s ochtends
    english: 8 am
  08:15:
    target: kwart over acht ’s ochtends
    english: 8:15 am
  08:30:
    target: half negen ’s ochtends
    english: 8:30 am
  08:45:
    target: kwart voor negen ’s ochtends
    english: 8:45 am
  09:00:
    target: negen uur ’s ochtends
    english: 9 am
  09:15:
    target: kwart over negen ’s ochtends
    english: 9:15 am
  09:30:
    target: half tien ’s ochtends
    english: 9:30 am
  09:45:
    target: kwart voor tien ’s ochtends
    english: 9:45 am
  10:00:
    target: tien uur ’s ochtends
    english: 10 am
  10:15:
    target: kwart over tien ’s ochtends
    english: 10:15 am
  10:30:
    target: half elf ’s ochtends
    english: 10:30 am
  10:45:
    target: kwart voor elf ’s ochtends
    english: 10:45 am
  11:00:
    target: elf uur ’s ochtends
    english: 11 am
  11:15:
    target: kwart over elf ’s ochtends
    english: 11:15 am
  11:30:
    target: half twaalf ’s ochtends
    english: 11:30 am
  11:45:
    target: kwart voor twaalf ’s ochtends
    english: 11:45 am
  12:00:
    target: twaalf uur ’s middags
    english: noon
  12:15:
    target: kwart over twaalf ’s middags
    english: 12:15 pm
  12:30:
    target: half één ’s middags
    english: 12:30 pm
  12:45:
    target: kwart voor één ’s middags
    english: 12:45 pm
  13:00:
    target: één uur ’s middags
    english: 1 pm
  13:15:
    target: kwart over één ’s middags
    english: 1:15 pm
  13:30:
    target: half twee ’s middags
    english: 1:30 pm
  13:45:
    target: kwart voor twee ’s middags
    english: 1:45 pm
  14:00:
    target: twee uur ’s middags
    english: 2 pm
  14:15:
    target: kwart over twee ’s middags
    english: 2:15 pm
  14:30:
    target: half drie ’s middags
    english: 2:30 pm
  14:45:
    target: kwart voor drie ’s middags
    english: 2:45 pm
  15:00:
    target: drie uur ’s middags
    english: 3 pm
  15:15:
    target: kwart over drie ’s middags
    english: 3:15 pm
  15:30:
    target: half vier ’s middags
    english: 3:30 pm
  15:45:
    target: kwart voor vier ’s middags
    english: 3:45 pm
  16:00:
    target: vier uur ’s middags
    english: 4 pm
  16:15:
    target: kwart over vier ’s middags
    english: 4:15 pm
  16:30:
    target: half vijf ’s middags
    english: 4:30 pm
  16:45:
    target: kwart voor vijf ’s middags
    english: 4:45 pm
  17:00:
    target: vijf uur ’s middags
    english: 5 pm
  17:15:
    target: kwart over vijf ’s middags
    english: 5:15 pm
  17:30:
    target: half zes ’s middags
    english: 5:30 pm
  17:45:
    target: kwart voor zes ’s middags
    english: 5:45 pm
  18:00:
    target: zes uur ’s avonds
    english: 6 pm
  18:15:
    target: kwart over zes ’s avonds
    english: 6:15 pm
  18:30:
    target: half zeven ’s avonds
    english: 6:30 pm
  18:45:
    target: kwart voor zeven ’s avonds
    english: 6:45 pm
  19:00:
    target: zeven uur ’s avonds
    english: 7 pm
  19:15:
    target: kwart over zeven ’s avonds
    english: 7:15 pm
  19:30:
    target: half acht ’s avonds
    english: 7:30 pm
  19:45:
    target: kwart voor acht ’s avonds
    english: 7:45 pm
  20:00:
    target: acht uur ’s avonds
    english: 8 pm
  20:15:
    target: kwart over acht ’s avonds
    english: 8:15 pm
  20:30:
    target: half negen ’s avonds
    english: 8:30 pm
  20:45:
    target: kwart voor negen ’s avonds
    english: 8:45 pm
  21:00:
    target: negen uur ’s avonds
    english: 9 pm
  21:15:
    target: kwart over negen ’s avonds
    english: 9:15 pm
  21:30:
    target: half tien ’s avonds
    english: 9:30 pm
  21:45:
    target: kwart voor tien ’s avonds
    english: 9:45 pm
  22:00:
    target: tien uur ’s avonds
    english: 10 pm
  22:15:
    target: kwart over tien ’s avonds
    english: 10:15 pm
  22:30:
    target: half elf ’s avonds
    english: 10:30 pm
  22:45:
    target: kwart voor elf ’s avonds
    english: 10:45 pm
  23:00:
    target: elf uur ’s avonds
    english: 11 pm
  23:15:
    target: kwart over elf ’s avonds
    english: 11:15 pm
  23:30:
    target: half twaalf ’s avonds
    english: 11:30 pm
  23:45:
    target: kwart voor twaalf ’s avonds
    english: 11:45 pm
