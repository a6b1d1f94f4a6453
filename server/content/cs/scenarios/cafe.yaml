note: >-
  Say “Dobrý den” as you walk in and “Na shledanou” as you leave. Traditional cafés have table service, while modern ones often take orders
  at the counter. Tip by naming a rounded-up total as you pay.
sections:
  Arriving:
    hello-here-take-away:
      speakerRole: staff
      target: Dobrý den, bude to tady, nebo s sebou?
      english: Hello, is that to have here or take away?
      responses:
        - target: Tady, prosím.
          meaning: Here, please.
        - target: S sebou, děkuji.
          meaning: To take away, thank you.
    free-table:
      target: Máte volný stolek?
      english: Do you have a free table?
      responses:
        - target: Vzadu u okna.
          meaning: At the back, by the window.
        - target: Teď ne, tak za deset minut.
          meaning: Not now. In about ten minutes.
    sit-outside:
      target: Můžeme si sednout ven?
      english: Can we sit outside?
      responses:
        - target: Jistě, hned jsem u vás.
          meaning: Certainly, I’ll be right with you.
        - target: Zahrádka je dnes zavřená.
          meaning: The terrace is closed today.
    order-counter:
      intent: ask_order_at_counter
      target: Objednává se u pultu?
      english: Do I order at the counter?
      responses:
        - target: Ano, a my vám to přineseme.
          meaning: Yes, and we’ll bring it over.
        - target: Ne, posaďte se, přijdu k vám.
          meaning: No, sit down and I’ll come to you.
    may-take-chair:
      target: Můžu si vzít tuhle židli?
      english: May I take this chair?
      responses:
        - target: Klidně si ji vezměte.
          meaning: Go ahead and take it.
        - target: Promiňte, ještě někdo přijde.
          meaning: Sorry, someone else is coming.
    fit-pushchair:
      target: Vejdeme se sem s kočárkem?
      english: Will we fit in with a pushchair?
      responses:
        - target: Vzadu je víc místa.
          meaning: There’s more room at the back.
        - target: Nechte ho radši u dveří.
          meaning: Better leave it by the door.
    still-doing-breakfast:
      target: Děláte ještě snídaně?
      english: Are you still doing breakfast?
      responses:
        - target: Ano, celý den.
          meaning: Yes, all day.
        - target: Už ne, jen do jedenácti.
          meaning: Not now, only until eleven.
    ask-seat-free:
      intent: ask_seat_free
      target: Je tohle místo volné?
      english: Is this seat free?
      responses:
        - target: Ano, posaďte se.
          meaning: Yes, have a seat.
        - target: Ne, tady někdo sedí.
          meaning: No, someone is sitting here.
    order-takeaway:
      intent: order_takeaway
      target: S sebou, prosím.
      english: To take away, please.
      responses:
        - target: Chcete víčko?
          meaning: Do you want a lid?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Kelímek je za příplatek.
          meaning: There’s a charge for the cup.
    order-for-here:
      intent: order_for_here
      target: Dám si to tady.
      english: I’ll have it here.
      responses:
        - target: Posaďte se, přinesu vám to.
          meaning: Sit down and I’ll bring it over.
        - target: Teď bohužel nemáme volný stůl.
          meaning: I’m afraid we have no free table just now.
  Ordering:
    what:
      speakerRole: staff
      target: Co si dáte?
      english: What will you have?
      responses:
        - target: Jedno espreso, prosím.
          meaning: One espresso, please.
        - target: Ještě chvilku, prosím.
          meaning: Another moment, please.
    coffee-milk:
      intent: order_milky_coffee
      target: Dám si kávu s mlékem.
      english: I’ll have a coffee with milk.
      responses:
        - target: Teplé mléko, nebo studené?
          meaning: Warm milk or cold?
          answers:
            - target: Teplé.
              english: Warm.
            - target: Studené.
              english: Cold.
        - target: Malou, nebo velkou?
          meaning: Small or large?
          answers:
            - target: Malou.
              english: Small.
            - target: Velkou.
              english: Large.
    two-cappuccinos:
      target: Dvakrát kapučíno, prosím.
      english: Two cappuccinos, please.
      responses:
        - target: Chcete na to skořici?
          meaning: Do you want cinnamon on top?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Hned to bude.
          meaning: Coming right up.
    make-coffee-grounds:
      target: Uděláte mi turka?
      english: Could you make me a coffee with the grounds in?
      responses:
        - target: Jasně, do skla?
          meaning: Sure, in a glass?
          answers:
            - target: Ano, do skla.
              english: Yes, in a glass.
            - target: Radši do hrnku.
              english: In a mug, preferably.
        - target: Turka neděláme, jen espreso.
          meaning: We don’t do that, only espresso.
    viennese-coffee-whipped-cream:
      target: Prosím vídeňskou kávu.
      english: A Viennese coffee with whipped cream, please.
      responses:
        - target: Cukr je na stole.
          meaning: The sugar is on the table.
        - target: Došla nám šlehačka.
          meaning: We’ve run out of whipped cream.
    decaf-coffee:
      intent: ask_decaf
      target: Máte kávu bez kofeinu?
      english: Is there decaf coffee?
      responses:
        - target: Máme, za stejnou cenu.
          meaning: Yes, for the same price.
        - target: Nemáme, co třeba čaj?
          meaning: No. How about tea?
          answers:
            - target: Ano, dám si čaj.
              english: Yes, I’ll have tea.
            - target: Ne, děkuji.
              english: No, thank you.
    made-oat-milk:
      intent: ask_oat_milk
      target: Jde to s ovesným mlékem?
      english: Can it be made with oat milk?
      responses:
        - target: Jde, za příplatek.
          meaning: It can, for an extra charge.
        - target: Máme jen kravské.
          meaning: We only have cow’s milk.
    filter-coffee-today:
      target: Máte dnes filtrovanou kávu?
      english: Any filter coffee today?
      responses:
        - target: Ano, je čerstvá.
          meaning: Yes, it’s fresh.
        - target: Udělám ji, ale chvíli to trvá.
          meaning: I’ll make some, but it takes a while.
    iced-coffee:
      intent: ask_iced_coffee
      target: Ledovou kávu, prosím.
      english: An iced coffee, please.
      responses:
        - target: Se zmrzlinou, nebo jen s ledem?
          meaning: With ice cream, or just ice?
          answers:
            - target: Se zmrzlinou.
              english: With ice cream.
            - target: Jen s ledem.
              english: Just ice.
        - target: Tu děláme jen v létě.
          meaning: We only make that in summer.
    come-glass-water:
      target: Dostanu k tomu sklenici vody?
      english: Does it come with a glass of water?
      responses:
        - target: Ano, ke každé kávě.
          meaning: Yes, with every coffee.
        - target: Nalijte si ze džbánu.
          meaning: Pour yourself some from the jug.
    order-espresso:
      intent: order_espresso
      target: Jedno espreso, prosím.
      english: An espresso, please.
      responses:
        - target: Jednoduché, nebo dvojité?
          meaning: Single or double?
          answers:
            - target: Jednoduché.
              english: Single.
            - target: Dvojité.
              english: Double.
        - target: Hned to bude.
          meaning: Coming right up.
    order-black-coffee:
      intent: order_black_coffee
      target: Velkou černou kávu, prosím.
      english: A large black coffee, please.
      responses:
        - target: Překapávanou, nebo espreso s horkou vodou?
          meaning: Filter, or espresso with hot water?
          answers:
            - target: Překapávanou.
              english: Filter.
            - target: Espreso s horkou vodou.
              english: Espresso with hot water.
        - target: Cukr je na pultu.
          meaning: The sugar is on the counter.
  Tea and cold drinks:
    order-tea:
      intent: order_tea
      target: Jeden čaj, prosím.
      english: A tea, please.
      responses:
        - target: Černý, zelený, nebo ovocný?
          meaning: Black, green or fruit?
          answers:
            - target: Černý.
              english: Black.
            - target: Zelený.
              english: Green.
            - target: Ovocný.
              english: Fruit.
        - target: Přinesu k němu citron a med.
          meaning: I’ll bring lemon and honey with it.
    what-teas:
      target: Jaké máte čaje?
      english: What teas do you have?
      responses:
        - target: Černý, zelený a ovocný.
          meaning: Black, green and fruit.
        - target: Doporučuju zázvorový s medem.
          meaning: I recommend ginger with honey.
    black-tea-milk-no:
      target: Černý čaj s mlékem, bez citronu.
      english: Black tea with milk, no lemon.
      responses:
        - target: Mléko vám dám zvlášť.
          meaning: I’ll give you the milk separately.
        - target: Hrnek, nebo konvičku?
          meaning: A mug or a pot?
          answers:
            - target: Hrnek.
              english: A mug.
            - target: Konvičku.
              english: A pot.
    one-hot-chocolate:
      target: Jednu horkou čokoládu, prosím.
      english: One hot chocolate, please.
      responses:
        - target: Se šlehačkou?
          meaning: With whipped cream?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Hořkou, nebo mléčnou?
          meaning: Dark or milk?
          answers:
            - target: Hořkou.
              english: Dark.
            - target: Mléčnou.
              english: Milk.
    what-home-made-lemonade:
      target: Jakou máte domácí limonádu?
      english: What home-made lemonade is there?
      responses:
        - target: Malinovou a bezovou.
          meaning: Raspberry and elderflower.
        - target: Dnes jen citronovou.
          meaning: Only lemon today.
    order-orange-juice:
      intent: order_orange_juice
      target: Pomerančový džus, prosím.
      english: An orange juice, please.
      responses:
        - target: Čerstvý, nebo z lahvičky?
          meaning: Fresh or bottled?
          answers:
            - target: Čerstvý.
              english: Fresh.
            - target: Z lahvičky.
              english: Bottled.
        - target: Máme jen jablečný.
          meaning: We only have apple.
  Something to eat:
    something-sweet:
      speakerRole: staff
      target: Něco sladkého k tomu?
      english: Something sweet with that?
      responses:
        - target: Podívám se do vitríny.
          meaning: I’ll have a look in the display case.
        - target: Ne, jen kávu.
          meaning: No, just coffee.
    which-cake-best:
      target: Který dort je nejlepší?
      english: Which cake is best?
      responses:
        - target: Určitě medovník.
          meaning: Definitely the honey cake.
        - target: Chcete čokoládový, nebo ovocný?
          meaning: Do you want chocolate or fruit?
          answers:
            - target: Čokoládový.
              english: Chocolate.
            - target: Ovocný.
              english: Fruit.
    one-apple-strudel:
      target: Jeden jablečný závin, prosím.
      english: One apple strudel, please.
      responses:
        - target: Mám ho ohřát?
          meaning: Shall I warm it?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Závin už došel.
          meaning: The strudel has sold out.
    anything-savoury-too:
      target: Máte i něco slaného?
      english: Have you anything savoury too?
      responses:
        - target: Chlebíčky a toasty.
          meaning: Open sandwiches and toasties.
        - target: Bohužel jen zákusky.
          meaning: Only cakes, I’m afraid.
    scrambled-eggs:
      target: Dám si míchaná vejce.
      english: I’ll have scrambled eggs.
      responses:
        - target: S cibulkou, nebo se šunkou?
          meaning: With onion or with ham?
          answers:
            - target: S cibulkou.
              english: With onion.
            - target: Se šunkou.
              english: With ham.
            - target: Jen samotná.
              english: Just plain.
        - target: Chleba, nebo rohlík?
          meaning: Bread or a roll?
          answers:
            - target: Chleba.
              english: Bread.
            - target: Rohlík.
              english: A roll.
    what-pancakes-filled:
      target: S čím jsou palačinky?
      english: What are the pancakes filled with?
      responses:
        - target: S marmeládou.
          meaning: With jam.
        - target: S tvarohem a ovocem.
          meaning: With curd cheese and fruit.
    scoop-vanilla-ice-cream:
      target: Kopeček vanilkové zmrzliny, prosím.
      english: A scoop of vanilla ice cream, please.
      responses:
        - target: Do kornoutu, nebo do kelímku?
          meaning: In a cone or a tub?
          answers:
            - target: Do kornoutu.
              english: In a cone.
            - target: Do kelímku.
              english: In a tub.
        - target: Zbyla jen jahodová.
          meaning: There’s only strawberry left.
    share-one-slice:
      target: Dáme si jeden kousek napůl.
      english: We’ll share one slice.
      responses:
        - target: Přinesu dvě vidličky.
          meaning: I’ll bring two forks.
        - target: Mám ho rozkrojit?
          meaning: Shall I cut it in two?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    order-ice-cream:
      intent: order_ice_cream
      target: Dva kopečky do kornoutu, prosím.
      english: Two scoops in a cone, please.
      responses:
        - target: Jakou si dáte?
          meaning: Which flavour would you like?
          answers:
            - target: Vanilkovou a čokoládovou.
              english: Vanilla and chocolate.
            - target: Jahodovou a citronovou.
              english: Strawberry and lemon.
        - target: Máme jen kelímky.
          meaning: We only have tubs.
  At the table:
    may-clear-away:
      speakerRole: staff
      target: Můžu to odnést?
      english: May I clear this away?
      responses:
        - target: Ano, děkuji.
          meaning: Yes, thank you.
        - target: Ještě to dopiju.
          meaning: I’m still finishing my drink.
    what-internet-password:
      intent: ask_wifi_password
      target: Jaké je heslo na wifi?
      english: What’s the Wi-Fi password?
      responses:
        - target: Je napsané na tabuli.
          meaning: It’s written on the board.
        - target: Síť je bez hesla.
          meaning: The network has no password.
    socket-anywhere:
      target: Je tu někde zásuvka?
      english: Is there a socket anywhere?
      responses:
        - target: Pod lavicí.
          meaning: Under the bench.
        - target: Jen u baru.
          meaning: Only by the bar.
    mind-if-work-here:
      target: Nevadí, když tu budu pracovat?
      english: Do you mind if I work here?
      responses:
        - target: Vůbec ne.
          meaning: Not at all.
        - target: O víkendu prosím bez počítače.
          meaning: No computers at the weekend, please.
    bring-more-sugar:
      target: Přinesete mi ještě cukr?
      english: Could you bring me more sugar?
      responses:
        - target: Bílý, nebo hnědý?
          meaning: White or brown?
          answers:
            - target: Bílý.
              english: White.
            - target: Hnědý.
              english: Brown.
        - target: Je tamhle na pultu.
          meaning: It’s over there on the counter.
    pour-into-own-cup:
      target: Nalijete mi to do mého hrnku?
      english: Could you pour it into my own cup?
      responses:
        - target: Jasně, máte slevu.
          meaning: Sure, you get a discount.
        - target: Do toho se to nevejde.
          meaning: It won’t fit in that.
    ask-charge-phone:
      intent: ask_charge_phone
      target: Můžu si tu nabít telefon?
      english: May I charge my phone here?
      responses:
        - target: Jistě, zásuvka je u zdi.
          meaning: Certainly, the socket is by the wall.
        - target: Dejte mi ho, nabiju ho za barem.
          meaning: Give it to me and I’ll charge it behind the bar.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Ohřejete mi prosím lahvičku pro miminko?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Jistě, dejte mi ji.
          meaning: Certainly, give it to me.
        - target: Přinesu vám na ni horkou vodu.
          meaning: I’ll bring you some hot water for it.
  Paying and problems:
    anything-else:
      speakerRole: staff
      target: Budete si přát ještě něco?
      english: Would you like anything else?
      responses:
        - target: Ještě jednu kávu.
          meaning: One more coffee.
        - target: Ne, už zaplatím.
          meaning: No, I’ll pay now.
    pay-table:
      target: Platí se u stolu?
      english: Do I pay at the table?
      responses:
        - target: Ano, hned přijdu.
          meaning: Yes, I’ll be right over.
        - target: U pokladny, prosím.
          meaning: At the till, please.
    round-up-hundred:
      target: Zaokrouhlete to na stovku.
      english: Round it up to a hundred.
      responses:
        - target: Děkuju moc.
          meaning: Thanks a lot.
        - target: Spropitné bereme jen v hotovosti.
          meaning: We only take tips in cash.
    coffee-cold:
      target: Ta káva je studená.
      english: This coffee is cold.
      responses:
        - target: Udělám vám novou.
          meaning: I’ll make you a new one.
        - target: Pardon, neměla být ledová?
          meaning: Sorry, wasn’t it meant to be iced?
          answers:
            - target: Ne, měla být horká.
              english: No, it was meant to be hot.
            - target: Nevadí, nechám si ji.
              english: Never mind, I’ll keep it.
    still-waiting-tea:
      target: Ještě čekáme na čaj.
      english: We’re still waiting for the tea.
      responses:
        - target: Už ho nesu.
          meaning: I’m just bringing it.
        - target: Promiňte, jaký to byl?
          meaning: Sorry, which one was it?
          answers:
            - target: Černý.
              english: Black.
            - target: Zelený.
              english: Green.
            - target: Ovocný.
              english: Fruit.
    coffee-has-spilt:
      target: Rozlila se mi káva.
      english: My coffee has spilt.
      responses:
        - target: Nic se neděje, utřu to.
          meaning: No harm done, I’ll wipe it up.
        - target: Tady máte ubrousky.
          meaning: Here are some napkins.
    ask-amount-owed:
      intent: ask_amount_owed
      target: Kolik platím?
      english: How much do I owe you?
      responses:
        - target: Sto čtyřicet korun.
          meaning: A hundred and forty crowns.
        - target: Dohromady, nebo zvlášť?
          meaning: Together or separately?
          answers:
            - target: Dohromady.
              english: Together.
            - target: Zvlášť.
              english: Separately.
