label: Hours
picker: stepper
default: '12'
items:
  '1':
    target: un’ora
    english: one hour
  '2':
    target: due ore
    english: two hours
  '3':
    target: tre ore
    english: three hours
  '4':
    target: quattro ore
    english: four hours
  '5':
    target: cinque ore
    english: five hours
  '6':
    target: sei ore
    english: six hours
  '7':
    target: sette ore
    english: seven hours
  '8':
    target: otto ore
    english: eight hours
  '9':
    target: nove ore
    english: nine hours
  '10':
    target: dieci ore
    english: ten hours
  '11':
    target: undici ore
    english: eleven hours
  '12':
    target: dodici ore
    english: twelve hours
  '18':
    target: diciotto ore
    english: eighteen hours
  '24':
    target: ventiquattro ore
    english: twenty-four hours
  '36':
    target: trentasei ore
    english: thirty-six hours
  '48':
    target: quarantotto ore
    english: forty-eight hours
  '72':
    target: settantadue ore
    english: seventy-two hours
  '96':
    target: novantasei ore
    english: ninety-six hours
