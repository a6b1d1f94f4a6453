note: >-
  A brown café is an old, dark-panelled neighbourhood pub, and you greet the bartender as you enter. Drinks usually go on a tab until you
  leave. Jenever is poured to the brim, so bend to the glass for the first sip.
sections:
  Arriving:
    sit-regulars-table:
      target: Mogen we aan de stamtafel zitten?
      english: May we sit at the regulars’ table?
      responses:
        - target: Schuif gerust aan.
          meaning: Feel free to join.
        - target: Die is voor de vaste gasten.
          meaning: That’s for the regulars.
    what-pour:
      speakerRole: staff
      target: Wat zal ik inschenken?
      english: What shall I pour you?
      responses:
        - target: Een pilsje, graag.
          meaning: A lager, please.
        - target: Wat wordt hier veel gedronken?
          meaning: What do people drink here?
    how-old-pub:
      answerInput: number
      target: Hoe oud is dit café?
      english: How old is this pub?
      responses:
        - target: Ruim honderd jaar.
          meaning: Over a hundred years.
        - target: Dat weet niemand precies.
          meaning: Nobody knows exactly.
    how-cosy:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Wat is het hier gezellig!
      english: How cosy it is here!
      responses:
        - target: Dat horen we graag.
          meaning: We like to hear that.
        - target: Wacht maar tot vanavond.
          meaning: Just wait until tonight.
  Drinks:
    small-slim-glass:
      isKeyPhrase: true
      isWidgetEligible: true
      countryCodes: [NL]
      target: Een fluitje, alstublieft.
      english: A small, slim glass of lager, please.
      responses:
        - target: Komt voor elkaar.
          meaning: Right you are.
        - target: We hebben alleen vaasjes.
          meaning: We only have the slightly bigger vaasje.
    lager-flanders:
      isKeyPhrase: true
      isWidgetEligible: true
      countryCodes: [BE]
      target: Een pintje, alstublieft.
      english: A lager, please (in Flanders).
      responses:
        - target: Van het vat?
          meaning: On draught?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Liever een flesje.
              english: A bottle, please.
        - target: Een gewone of een grote?
          meaning: Regular or large?
          answers:
            - target: Een gewone.
              english: Regular.
            - target: Een grote.
              english: Large.
    young-old-style:
      speakerRole: staff
      target: Jonge of oude jenever?
      english: Young or old-style jenever?
      responses:
        - target: Oude, graag.
          meaning: Old-style, please.
        - target: Welke is zachter?
          meaning: Which is smoother?
    beer-jenever-chaser:
      countryCodes: [NL]
      target: Doe mij maar een kopstoot.
      english: I’ll have a beer with a jenever chaser.
      responses:
        - target: Eerst de jenever, dan het bier.
          meaning: Jenever first, then the beer.
        - target: Met jonge?
          meaning: With young jenever?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, met oude.
              english: No, with old-style.
    how-drink-without:
      target: Hoe drink ik dit zonder te morsen?
      english: How do I drink this without spilling?
      responses:
        - target: Bukken en slurpen.
          meaning: Bend down and slurp.
        - target: Handen op de rug!
          meaning: Hands behind your back!
    bock-beer-yet:
      countryCodes: [NL]
      target: Is het bokbier er al?
      english: Is the bock beer in yet?
      responses:
        - target: Net aangesloten.
          meaning: Just put on.
        - target: Pas in oktober.
          meaning: Not until October.
    why-so-much:
      target: Waarom zit er zo veel schuim op?
      english: Why is there so much foam?
      responses:
        - target: Twee vingers, zo hoort het.
          meaning: Two fingers, as it should be.
        - target: Zal ik hem bijvullen?
          meaning: Shall I top it up?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    advocaat-cream:
      target: Heeft u advocaat met slagroom?
      english: Do you have advocaat with cream?
      responses:
        - target: Ja, met een lepeltje.
          meaning: Yes, with a little spoon.
        - target: Nee, wel bessenjenever.
          meaning: No, but we have blackcurrant jenever.
    yourself:
      target: Neem er zelf ook eentje.
      english: Have one yourself.
      responses:
        - target: Daar zeg ik geen nee tegen.
          meaning: I won’t say no.
        - target: Straks, na het werk.
          meaning: Later, after work.
  Snacks:
    portion-bitterballen:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Een portie bitterballen, graag.
      english: A portion of bitterballen, please.
      responses:
        - target: Zes of twaalf?
          meaning: Six or twelve?
          answers:
            - target: Zes, graag.
              english: Six, please.
            - target: Twaalf, graag.
              english: Twelve, please.
        - target: Pas op, ze zijn heet van binnen.
          meaning: Careful, they’re hot inside.
    what-mixed-snack:
      target: Wat zit er in het bittergarnituur?
      english: What’s in the mixed snack platter?
      responses:
        - target: Van alles uit de frituur.
          meaning: All sorts from the fryer.
        - target: Bitterballen, kaas en worst.
          meaning: Bitterballen, cheese and sausage.
    cubes-aged-cheese:
      isKeyPhrase: true
      target: Wat blokjes oude kaas, alstublieft.
      english: Some cubes of aged cheese, please.
      responses:
        - target: Met mosterd erbij?
          meaning: With mustard?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Ik heb alleen belegen.
          meaning: I only have medium-aged.
    ossenworst-raw:
      countryCodes: [NL]
      target: Is ossenworst rauw?
      english: Is ossenworst raw?
      responses:
        - target: Ja, rauw rundvlees.
          meaning: Yes, raw beef.
        - target: Ja, wel licht gerookt.
          meaning: Yes, though lightly smoked.
  Staying and paying:
    stroke-cat:
      target: Mag ik de kat aaien?
      english: May I stroke the cat?
      responses:
        - target: Dat vindt hij heerlijk.
          meaning: He loves that.
        - target: Laat hem maar slapen.
          meaning: Better let him sleep.
    billiard-table-free:
      target: Is het biljart vrij?
      english: Is the billiard table free?
      responses:
        - target: Ga uw gang.
          meaning: Go ahead.
        - target: Vanavond speelt de club.
          meaning: The club’s playing tonight.
    put-tab:
      speakerRole: staff
      target: Zal ik het opschrijven?
      english: Shall I put it on a tab?
      responses:
        - target: Ja, we blijven nog even.
          meaning: Yes, we’re staying a while.
        - target: Nee, ik betaal meteen.
          meaning: No, I’ll pay now.
    road-then-pay:
      isKeyPhrase: true
      target: Nog een afzakkertje, en dan rekenen we af.
      english: One for the road, then we’ll pay.
      responses:
        - target: Vooruit, de laatste.
          meaning: Go on then, the last one.
        - target: De tap is al dicht.
          meaning: The taps are already off.
