label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: één postzegel
    english: one stamp
  '2':
    target: twee postzegels
    english: two stamps
  '3':
    target: drie postzegels
    english: three stamps
  '4':
    target: vier postzegels
    english: four stamps
  '5':
    target: vijf postzegels
    english: five stamps
  '6':
    target: zes postzegels
    english: six stamps
  '7':
    target: zeven postzegels
    english: seven stamps
  '8':
    target: acht postzegels
    english: eight stamps
  '9':
    target: negen postzegels
    english: nine stamps
  '10':
    target: tien postzegels
    english: ten stamps
  '11':
    target: elf postzegels
    english: eleven stamps
  '12':
    target: twaalf postzegels
    english: twelve stamps
