label: Drink
picker: choice
default: cafe_con_leche
wordCategories: [Drinks]
typed:
  target: '{text}'
  english: '{text}'
items:
  cafe_solo:
    label: Espresso
    target: un café solo
    english: an espresso
  cortado:
    label: Espresso with a dash of milk
    target: un cortado
    english: an espresso with a dash of milk
  cafe_con_leche:
    label: White coffee
    target: un café con leche
    english: a white coffee
  americano:
    label: Americano
    target: un americano
    english: an americano
  descafeinado:
    label: Decaf
    target: un descafeinado
    english: a decaf
  cafe_bombon:
    label: Coffee with condensed milk
    target: un café bombón
    english: a coffee with condensed milk
  carajillo:
    label: Coffee with spirits
    target: un carajillo
    english: a coffee with spirits
  chocolate_a_la_taza:
    label: Thick hot chocolate
    target: un chocolate a la taza
    english: a thick hot chocolate
  poleo_menta:
    label: Mint tea
    target: un poleo menta
    english: a mint tea
  tila:
    label: Lime-flower tea
    target: una tila
    english: a lime-flower tea
  horchata:
    label: Tiger nut drink
    target: una horchata
    english: a tiger nut drink
  granizado:
    label: Slush
    target: un granizado
    english: a slush
  batido:
    label: Milkshake
    target: un batido
    english: a milkshake
  zumo_natural:
    label: Fresh juice
    target: un zumo natural
    english: a fresh juice
  gaseosa:
    label: Clear lemonade
    target: una gaseosa
    english: a clear lemonade
  agua_con_gas:
    label: Sparkling water
    target: un agua con gas
    english: a sparkling water
  agua_sin_gas:
    label: Still water
    target: un agua sin gas
    english: a still water
  cana:
    label: Small draught beer
    target: una caña
    english: a small draught beer
  jarra_de_cerveza:
    label: Tankard of beer
    target: una jarra de cerveza
    english: a tankard of beer
  tercio:
    label: Bottle of beer
    target: un tercio
    english: a bottle of beer
  botellin:
    label: Small bottle of beer
    target: un botellín
    english: a small bottle of beer
  clara:
    label: Shandy
    target: una clara
    english: a shandy
  sidra:
    label: Cider
    target: una sidra
    english: a cider
  vino_tinto:
    label: Red wine
    target: un vino tinto
    english: a red wine
  vino_blanco:
    label: White wine
    target: un vino blanco
    english: a white wine
  rosado:
    label: Rosé
    target: un rosado
    english: a rosé
  albarino:
    label: Albariño
    target: un albariño
    english: an Albariño
  verdejo:
    label: Verdejo
    target: un verdejo
    english: a Verdejo
  txakoli:
    label: Basque white wine
    target: un txakoli
    english: a Basque white wine
  cava:
    label: Glass of cava
    target: una copa de cava
    english: a glass of cava
  fino:
    label: Dry sherry
    target: un fino
    english: a dry sherry
  vermu:
    label: Vermouth
    target: un vermú
    english: a vermouth
  sangria:
    label: Sangria
    target: una sangría
    english: a sangria
  tinto_de_verano:
    label: Red wine with lemonade
    target: un tinto de verano
    english: a red wine with lemonade
  pacharan:
    label: Sloe liqueur
    target: un pacharán
    english: a sloe liqueur
