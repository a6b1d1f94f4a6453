label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: cinque minuti
    english: five minutes
  '10':
    target: dieci minuti
    english: ten minutes
  '15':
    target: quindici minuti
    english: fifteen minutes
  '20':
    target: venti minuti
    english: twenty minutes
  '25':
    target: venticinque minuti
    english: twenty-five minutes
  '30':
    target: trenta minuti
    english: thirty minutes
  '40':
    target: quaranta minuti
    english: forty minutes
  '45':
    target: quarantacinque minuti
    english: forty-five minutes
  '50':
    target: cinquanta minuti
    english: fifty minutes
