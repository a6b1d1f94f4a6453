label: Number
picker: stepper
default: '4'
items:
  '1':
    target: ένα
    english: one
  '2':
    target: δύο
    english: two
  '3':
    target: τρία
    english: three
  '4':
    target: τέσσερα
    english: four
  '5':
    target: πέντε
    english: five
  '6':
    target: έξι
    english: six
  '7':
    target: εφτά
    english: seven
  '8':
    target: οχτώ
    english: eight
  '9':
    target: εννιά
    english: nine
  '10':
    target: δέκα
    english: ten
  '11':
    target: έντεκα
    english: eleven
  '12':
    target: δώδεκα
    english: twelve
  '13':
    target: δεκατρία
    english: thirteen
  '14':
    target: δεκατέσσερα
    english: fourteen
  '15':
    target: δεκαπέντε
    english: fifteen
  '16':
    target: δεκαέξι
    english: sixteen
  '17':
    target: δεκαεφτά
    english: seventeen
  '18':
    target: δεκαοχτώ
    english: eighteen
  '19':
    target: δεκαεννιά
    english: nineteen
  '20':
    target: είκοσι
    english: twenty
  '21':
    target: είκοσι ένα
    english: twenty-one
  '22':
    target: είκοσι δύο
    english: twenty-two
  '23':
    target: είκοσι τρία
    english: twenty-three
  '24':
    target: είκοσι τέσσερα
    english: twenty-four
  '25':
    target: είκοσι πέντε
    english: twenty-five
  '26':
    target: είκοσι έξι
    english: twenty-six
  '27':
    target: είκοσι εφτά
    english: twenty-seven
  '28':
    target: είκοσι οχτώ
    english: twenty-eight
  '29':
    target: είκοσι εννιά
    english: twenty-nine
  '30':
    target: τριάντα
    english: thirty
  '31':
    target: τριάντα ένα
    english: thirty-one
  '32':
    target: τριάντα δύο
    english: thirty-two
  '33':
    target: τριάντα τρία
    english: thirty-three
  '34':
    target: τριάντα τέσσερα
    english: thirty-four
  '35':
    target: τριάντα πέντε
    english: thirty-five
  '36':
    target: τριάντα έξι
    english: thirty-six
  '37':
    target: τριάντα εφτά
    english: thirty-seven
  '38':
    target: τριάντα οχτώ
    english: thirty-eight
  '39':
    target: τριάντα εννιά
    english: thirty-nine
  '40':
    target: σαράντα
    english: forty
  '41':
    target: σαράντα ένα
    english: forty-one
  '42':
    target: σαράντα δύο
    english: forty-two
  '43':
    target: σαράντα τρία
    english: forty-three
  '44':
    target: σαράντα τέσσερα
    english: forty-four
  '45':
    target: σαράντα πέντε
    english: forty-five
  '46':
    target: σαράντα έξι
    english: forty-six
  '47':
    target: σαράντα εφτά
    english: forty-seven
  '48':
    target: σαράντα οχτώ
    english: forty-eight
  '49':
    target: σαράντα εννιά
    english: forty-nine
  '50':
    target: πενήντα
    english: fifty
  '51':
    target: πενήντα ένα
    english: fifty-one
  '52':
    target: πενήντα δύο
    english: fifty-two
  '53':
    target: πενήντα τρία
    english: fifty-three
  '54':
    target: πενήντα τέσσερα
    english: fifty-four
  '55':
    target: πενήντα πέντε
    english: fifty-five
  '56':
    target: πενήντα έξι
    english: fifty-six
  '57':
    target: πενήντα εφτά
    english: fifty-seven
  '58':
    target: πενήντα οχτώ
    english: fifty-eight
  '59':
    target: πενήντα εννιά
    english: fifty-nine
  '60':
    target: εξήντα
    english: sixty
