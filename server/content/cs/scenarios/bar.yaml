note: >-
  Greet the bartender with “Dobrý večer”; many bars serve at the table and keep a tab. Say “Na zdraví” and look each person in the eye as
  you clink glasses. Smoking is banned indoors, the drinking age is eighteen and drivers may drink no alcohol at all.
sections:
  Arriving:
    may-see-id:
      speakerRole: staff
      target: Můžu vidět váš doklad?
      english: May I see your ID?
      responses:
        - target: Tady je můj pas.
          meaning: Here’s my passport.
        - target: Mám ho v hotelu.
          meaning: It’s at my hotel.
    entry-charge-tonight:
      target: Platí se dnes vstupné?
      english: Is there an entry charge tonight?
      responses:
        - target: Ne, vstup je volný.
          meaning: No, entry is free.
        - target: Dvě stě, hraje kapela.
          meaning: Two hundred. There’s a band on.
    sit-bar:
      target: Můžeme si sednout k baru?
      english: Can we sit at the bar?
      responses:
        - target: Jasně, kam chcete.
          meaning: Sure, wherever you like.
        - target: Tam je rezervace.
          meaning: Those seats are reserved.
    six-fit:
      target: Je nás šest, vejdeme se?
      english: There are six of us. Will we fit?
      responses:
        - target: Dole je velký stůl.
          meaning: There’s a big table downstairs.
        - target: Jen na stání.
          meaning: Standing only.
    where-put-coat:
      target: Kam si můžu dát kabát?
      english: Where can I put my coat?
      responses:
        - target: Věšák je za vámi.
          meaning: The coat stand is behind you.
        - target: Do šatny u vchodu.
          meaning: In the cloakroom by the entrance.
    how-late-open:
      answerInput: time
      target: Do kolika máte otevřeno?
      english: How late are you open?
      responses:
        - target: Do dvou do rána.
          meaning: Until two in the morning.
        - target: Dnes jen do půlnoci.
          meaning: Only until midnight tonight.
    table-service:
      target: Obsluhujete u stolu?
      english: Is there table service?
      responses:
        - target: Ano, kolegyně přijde.
          meaning: Yes, my colleague will come over.
        - target: Objednává se na baru.
          meaning: You order at the bar.
  Ordering:
    what-offer:
      speakerRole: staff
      target: Co vám nabídnu?
      english: What can I offer you?
      responses:
        - target: Gin s tonikem.
          meaning: A gin and tonic.
        - target: Nápojový lístek, prosím.
          meaning: The drinks list, please.
    what-tap:
      target: Co máte na čepu?
      english: What’s on tap?
      responses:
        - target: Ležák a jeden speciál.
          meaning: A lager and one special.
        - target: Pivo máme jen v lahvi.
          meaning: We only have bottled beer.
    two-decilitre-glass-white:
      intent: order_white_wine
      target: Dvě deci bílého, prosím.
      english: A two-decilitre glass of white, please.
      responses:
        - target: Suché, nebo polosladké?
          meaning: Dry or medium sweet?
          answers:
            - target: Suché.
              english: Dry.
            - target: Polosladké.
              english: Medium sweet.
        - target: Může být veltlín?
          meaning: Will Grüner Veltliner do?
          answers:
            - target: Ano, může.
              english: Yes, it will.
            - target: Máte i něco jiného?
              english: Have you anything else?
    one-wine-spritzer:
      target: Jeden vinný střik.
      english: One wine spritzer.
      responses:
        - target: Z bílého?
          meaning: With white wine?
          answers:
            - target: Ano, z bílého.
              english: Yes, with white.
            - target: Z růžového.
              english: With rosé.
        - target: Půl na půl?
          meaning: Half and half?
          answers:
            - target: Ano, půl na půl.
              english: Yes, half and half.
            - target: Víc sodovky, prosím.
              english: More soda, please.
    what-without-alcohol:
      intent: ask_alcohol_free
      target: Co máte bez alkoholu?
      english: What do you have without alcohol?
      responses:
        - target: Kofolu nebo mošt.
          meaning: Kofola, the Czech cola, or apple juice.
        - target: Umím i nealko koktejl.
          meaning: I can do an alcohol-free cocktail too.
    how-much-whole-bottle:
      answerInput: price
      target: Kolik stojí celá lahev?
      english: How much is a whole bottle?
      responses:
        - target: Šest set korun.
          meaning: Six hundred crowns.
        - target: Tohle prodáváme jen po skleničkách.
          meaning: We only sell this by the glass.
    mulled-wine:
      target: Máte svařák?
      english: Do you have mulled wine?
      responses:
        - target: Ano, z červeného.
          meaning: Yes, made with red.
        - target: Jen v zimě.
          meaning: Only in winter.
    may-taste-wine-first:
      target: Můžu to víno nejdřív ochutnat?
      english: May I taste the wine first?
      responses:
        - target: Jistě, tady máte.
          meaning: Certainly, here you are.
        - target: Tohle máme jen v lahvi.
          meaning: We only have this one by the bottle.
    anything-small-eat:
      intent: ask_bar_snacks
      target: Máte něco malého k jídlu?
      english: Do you have anything small to eat?
      responses:
        - target: Brambůrky a olivy.
          meaning: Crisps and olives.
        - target: Kuchyně už je zavřená.
          meaning: The kitchen has closed.
    order-beers:
      intent: order_beers
      target: '{beers}, prosím.'
      english: '{beers}, please.'
      slots: {beers: beers}
      responses:
        - target: Jak velké pivo? Půllitr, nebo třetinku?
          meaning: What size of beer? Half a litre or a third?
          answers:
            - target: Půllitr.
              english: Half a litre.
            - target: Třetinku.
              english: A third.
        - target: Hned to natočím.
          meaning: I’ll pour that now.
    ask-local-beer:
      intent: ask_local_beer
      target: Máte nějaké místní pivo?
      english: Do you have a local beer?
      responses:
        - target: Ano, z malého pivovaru tady ve městě.
          meaning: Yes, from a small brewery here in town.
        - target: Ne, jen Plzeň.
          meaning: No, only Pilsner Urquell.
    order-red-wine:
      intent: order_red_wine
      target: Skleničku červeného, prosím.
      english: A glass of red wine, please.
      responses:
        - target: Deci, nebo dvě?
          meaning: One decilitre or two?
          answers:
            - target: Jednu deci.
              english: One decilitre.
            - target: Dvě deci.
              english: Two decilitres.
        - target: Rozléváme frankovku.
          meaning: We have Blaufränkisch by the glass.
  Spirits and cocktails:
    two-plum-brandies:
      target: Dvakrát slivovici, prosím.
      english: Two plum brandies, please.
      responses:
        - target: Malou, nebo velkou?
          meaning: Single or double?
          answers:
            - target: Malou.
              english: Single.
            - target: Velkou.
              english: Double.
        - target: Máme jen hruškovici.
          meaning: We only have pear brandy.
    mix-becherovka-tonic:
      target: Namícháte mi beton?
      english: Could you mix me a Becherovka and tonic?
      responses:
        - target: Jasně, s citronem?
          meaning: Sure, with lemon?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Došel nám tonik.
          meaning: We’re out of tonic.
    what-signature-cocktail:
      target: Máte nějaký vlastní koktejl?
      english: Do you have a signature cocktail?
      responses:
        - target: Tenhle, s ginem a bezem.
          meaning: This one, with gin and elderflower.
        - target: Řekněte mi, co vám chutná.
          meaning: Tell me what you like.
    something-sour-not-too:
      target: Dal bych si něco kyselého a ne moc silného.
      feminineForm: Dala bych si něco kyselého a ne moc silného.
      english: I’d like something sour and not too strong.
      responses:
        - target: Může to být s rumem?
          meaning: Can it have rum in it?
          answers:
            - target: Ano, může.
              english: Yes, it can.
            - target: Radši s ginem.
              english: I’d prefer gin.
        - target: Nechte to na mně.
          meaning: Leave it to me.
    ice:
      speakerRole: staff
      target: S ledem?
      english: With ice?
      responses:
        - target: Ano, hodně ledu.
          meaning: Yes, lots of ice.
        - target: Bez ledu, prosím.
          meaning: No ice, please.
    got-czech-gin:
      target: Máte nějaký český gin?
      english: Have you got a Czech gin?
      responses:
        - target: Máme tři, chcete přivonět?
          meaning: We have three. Want to smell them?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, vyberte vy.
              english: No, you choose.
        - target: Jen anglický.
          meaning: Only English.
    how-absinthe-drunk:
      target: Jak se pije absint?
      english: How is absinthe drunk?
      responses:
        - target: Pomalu, se studenou vodou.
          meaning: Slowly, with cold water.
        - target: Hlavně ho nezapalujte.
          meaning: Above all, don’t set it alight.
    what-percentage:
      answerInput: number
      target: Kolik to má procent?
      english: What percentage is it?
      responses:
        - target: Čtyřicet.
          meaning: Forty.
        - target: Přes padesát, opatrně.
          meaning: Over fifty. Go carefully.
    straw:
      target: Dáte mi k tomu brčko?
      english: Could I have a straw with that?
      responses:
        - target: Máme jen papírové.
          meaning: We only have paper ones.
        - target: Vezměte si ho na baru.
          meaning: Take one from the bar.
    order-without-ice:
      intent: order_without_ice
      target: Bez ledu, prosím.
      english: No ice, please.
      responses:
        - target: Jasně, je to vychlazené.
          meaning: Sure, it’s chilled.
        - target: Tenhle koktejl bez ledu udělat nejde.
          meaning: This cocktail can’t be made without ice.
  During the evening:
    same-again:
      speakerRole: staff
      target: Ještě jednou to samé?
      english: Same again?
      responses:
        - target: Ano, pro všechny.
          meaning: Yes, for everyone.
        - target: Teď už jen vodu.
          meaning: Just water now.
    cheers:
      intent: make_toast
      target: Na zdraví!
      english: Cheers!
      responses:
        - target: Na zdraví, ať slouží!
          meaning: Cheers, may it do you good!
        - target: Počkejte, ještě nemám nalito.
          meaning: Wait, my glass isn’t filled yet.
    round:
      intent: offer_round
      target: Tuhle rundu platím já.
      english: This round is on me.
      responses:
        - target: Díky, další je moje.
          meaning: Thanks, the next is mine.
        - target: Pro mě ne, řídím.
          meaning: Not for me, I’m driving.
    when-music-start:
      answerInput: time
      target: Kdy začíná hudba?
      english: When does the music start?
      responses:
        - target: Kolem deváté.
          meaning: Around nine.
        - target: Dnes se nehraje.
          meaning: There’s no music tonight.
    showing-ice-hockey:
      target: Budete dávat hokej?
      english: Will you be showing the ice hockey?
      responses:
        - target: Ano, na velké obrazovce.
          meaning: Yes, on the big screen.
        - target: Televizi tu nemáme.
          meaning: We don’t have a television.
    where-smoking-allowed:
      intent: ask_smoking_area
      target: Kde se tu smí kouřit?
      english: Where is smoking allowed?
      responses:
        - target: Jen venku.
          meaning: Only outside.
        - target: Na dvoře, ale potichu.
          meaning: In the yard, but quietly.
    take-drink-outside:
      target: Můžu si vzít pití ven?
      english: Can I take my drink outside?
      responses:
        - target: Jen v kelímku.
          meaning: Only in a plastic cup.
        - target: Na ulici se pít nesmí.
          meaning: Drinking isn’t allowed in the street.
    thank-but-not-interested:
      target: Děkuji, ale nemám zájem.
      english: Thank you, but I’m not interested.
      responses:
        - target: Jasně, promiňte.
          meaning: Sure, sorry.
        - target: Dobře, hezký večer.
          meaning: All right, have a good evening.
    order-same-again:
      intent: order_same_again
      target: Ještě jednou to samé, prosím.
      english: The same again, please.
      responses:
        - target: Už to nesu.
          meaning: On its way.
        - target: Bar už je bohužel zavřený.
          meaning: I’m afraid the bar has closed.
  Paying and problems:
    last-orders-about-close:
      speakerRole: staff
      target: Poslední objednávky, budeme zavírat.
      english: Last orders, we’re about to close.
      responses:
        - target: Tak ještě dvě piva.
          meaning: Two more beers, then.
        - target: Už jen účet.
          meaning: Just the bill.
    pay-end:
      target: Můžu platit až nakonec?
      english: Can I pay at the end?
      responses:
        - target: Ano, píšu to na stůl.
          meaning: Yes, I’m putting it on your table’s tab.
        - target: U nás se platí hned.
          meaning: Here you pay straight away.
    pay-just-own-drinks:
      answerInput: price
      target: Zaplatím jen svoje pití.
      english: I’ll pay for just my own drinks.
      responses:
        - target: Co to bylo?
          meaning: What did you have?
          answers:
            - target: '{beers}.'
              english: '{beers}.'
              slots: {beers: beers}
            - target: Ukážu vám to v lístku.
              english: I’ll show you on the list.
        - target: Dělá to dvě stě deset.
          meaning: That comes to two hundred and ten.
    deposit-cup:
      target: Je na kelímek záloha?
      english: Is there a deposit on the cup?
      responses:
        - target: Padesát korun, pak je vrátíme.
          meaning: Fifty crowns. We refund it afterwards.
        - target: Ne, jen ho vraťte.
          meaning: No, just bring it back.
    isn-drink:
      target: Tohle není moje pití.
      english: This isn’t my drink.
      responses:
        - target: Pardon, vyměním to.
          meaning: Sorry, I’ll change it.
        - target: Nepijte to, udělám nové.
          meaning: Don’t drink it. I’ll make a fresh one.
    person-harassing:
      intent: report_harassment
      target: Ten člověk mě obtěžuje. Pomůžete mi?
      english: That person is harassing me. Can you help?
      responses:
        - target: Zavolám ochranku.
          meaning: I’ll call security.
        - target: Zůstaňte tady u mě.
          meaning: Stay here by me.
    find-jacket:
      target: Nemůžu najít svou bundu.
      english: I can’t find my jacket.
      responses:
        - target: Jakou má barvu?
          meaning: What colour is it?
          answers:
            - target: '{colour}.'
              english: '{colour}.'
              slots: {colour: colour}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
        - target: Zkuste to v šatně.
          meaning: Try the cloakroom.
    where-still-open:
      target: Kde mají ještě otevřeno?
      english: Is anywhere still open?
      responses:
        - target: V klubu za rohem.
          meaning: The club round the corner.
        - target: Teď už asi nikde.
          meaning: Probably nowhere by now.
    report-spiked-drink:
      intent: report_spiked_drink
      target: Myslím, že mi někdo něco dal do pití.
      english: I think my drink has been spiked.
      responses:
        - target: Už to nepijte, volám záchranku.
          meaning: Don’t drink any more. I’m calling an ambulance.
        - target: Je tu s vámi někdo?
          meaning: Is anyone here with you?
          answers:
            - target: Ano, najděte prosím moje přátele.
              english: Yes, please find my friends.
            - target: Ne, zůstaňte prosím se mnou.
              english: No, please stay with me.
