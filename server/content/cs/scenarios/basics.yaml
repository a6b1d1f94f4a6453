note: Say “Dobrý den” whenever you enter a shop, lift or train compartment, and “Na shledanou” as you leave; keep “Ahoj” for friends. “Prosím” covers please, here you are and you’re welcome. Beware that “no” is short for “ano” and means yes.
sections:
  Greetings:
    hello:
      target: Dobrý den.
      english: Hello.
      responses:
        - target: Dobrý den, co si přejete?
          meaning: Hello, what would you like?
        - target: Dobrý den, moment prosím.
          meaning: Hello, one moment please.
    good-morning:
      target: Dobré ráno.
      english: Good morning.
      responses:
        - target: Dobré ráno, jak se spalo?
          meaning: Good morning, how did you sleep?
        - target: Dobré ráno, pojďte dál.
          meaning: Good morning, come in.
    good-evening:
      target: Dobrý večer.
      english: Good evening.
      responses:
        - target: Dobrý večer, vítejte.
          meaning: Good evening, welcome.
        - target: Dobrý večer, už zavíráme.
          meaning: Good evening, we’re just closing.
    goodbye:
      target: Na shledanou.
      english: Goodbye.
      responses:
        - target: Na shledanou, hezký den.
          meaning: Goodbye, have a nice day.
        - target: Mějte se.
          meaning: Take care.
    good-night:
      target: Dobrou noc.
      english: Good night.
      responses:
        - target: Dobrou.
          meaning: Night.
        - target: Vám taky.
          meaning: To you too.
    how:
      target: Jak se máte?
      english: How are you?
      responses:
        - target: Dobře, a vy?
          meaning: Fine, and you?
        - target: Ujde to.
          meaning: Not too bad.
    pleased-meet:
      target: Těší mě.
      english: Pleased to meet you.
      responses:
        - target: Mě taky.
          meaning: Pleased to meet you too.
        - target: Jak se jmenujete?
          meaning: What’s your name?
    where-from:
      speakerRole: staff
      target: Odkud jste?
      english: Where are you from?
      responses:
        - target: Z Británie.
          meaning: From Britain.
        - target: Z Irska.
          meaning: From Ireland.
  Courtesy:
    thank-very-much:
      target: Děkuji mnohokrát.
      english: Thank you very much.
      responses:
        - target: Není zač.
          meaning: You’re welcome.
        - target: Prosím.
          meaning: Not at all.
    yes:
      target: Ano, prosím.
      english: Yes, please.
      responses:
        - target: Tady to je.
          meaning: Here it is.
        - target: Hned to bude.
          meaning: Coming right up.
    no-thank:
      target: Ne, děkuji.
      english: No, thank you.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Určitě ne?
          meaning: Are you sure?
    excuse-may-ask-something:
      target: Promiňte, můžu se na něco zeptat?
      english: Excuse me, may I ask something?
      responses:
        - target: Jistě, ptejte se.
          meaning: Of course, ask away.
        - target: Promiňte, spěchám.
          meaning: Sorry, I’m in a hurry.
    sorry:
      target: Omlouvám se.
      english: I’m sorry.
      responses:
        - target: Nic se nestalo.
          meaning: No harm done.
        - target: To je v pořádku.
          meaning: That’s all right.
    excuse-may-get-past:
      target: S dovolením.
      english: Excuse me, may I get past?
      responses:
        - target: Prosím, pojďte.
          meaning: Please, go ahead.
        - target: Pardon, už uhýbám.
          meaning: Sorry, I’m moving.
    enjoy-meal:
      target: Dobrou chuť.
      english: Enjoy your meal.
      responses:
        - target: Děkuji, vám také.
          meaning: Thank you, you too.
        - target: Nápodobně.
          meaning: Likewise.
  Understanding:
    speak-english:
      target: Mluvíte anglicky?
      english: Do you speak English?
      responses:
        - target: Trochu.
          meaning: A little.
        - target: Ne, zavolám kolegu.
          meaning: No, I’ll call a colleague.
    don-speak-czech:
      target: Nemluvím česky.
      english: I don’t speak Czech.
      responses:
        - target: Nevadí.
          meaning: Never mind.
        - target: A německy?
          meaning: What about German?
    don-understand:
      target: Nerozumím.
      english: I don’t understand.
      responses:
        - target: Řeknu to jinak.
          meaning: I’ll put it another way.
        - target: Ukážu vám to.
          meaning: I’ll show you.
    slower:
      target: Pomaleji, prosím.
      english: Slower, please.
      responses:
        - target: Jistě, ještě jednou.
          meaning: Of course, once again.
        - target: Pardon, mluvím moc rychle.
          meaning: Sorry, I talk too fast.
    repeat:
      target: Můžete to zopakovat?
      english: Could you repeat that?
      responses:
        - target: Ano, pomalu.
          meaning: Yes, slowly.
        - target: Radši to napíšu.
          meaning: I’d better write it.
    write-down:
      target: Napište mi to, prosím.
      english: Please write it down.
      responses:
        - target: Máte tužku?
          meaning: Have you got a pencil?
        - target: Napíšu to do mobilu.
          meaning: I’ll type it on the phone.
    what-mean:
      target: Co to znamená?
      english: What does this mean?
      responses:
        - target: Že je zavřeno.
          meaning: That it’s closed.
        - target: Anglicky to neumím říct.
          meaning: I can’t say it in English.
    how-pronounced:
      target: Jak se to vyslovuje?
      english: How is this pronounced?
      responses:
        - target: Opakujte po mně.
          meaning: Repeat after me.
        - target: To je těžké i pro nás.
          meaning: That’s hard even for us.
    hard-hearing:
      target: Špatně slyším.
      english: I’m hard of hearing.
      responses:
        - target: Budu mluvit nahlas.
          meaning: I’ll speak up.
        - target: Mám to napsat?
          meaning: Shall I write it down?
  Getting by:
    where-toilets:
      target: Kde jsou toalety?
      english: Where are the toilets?
      responses:
        - target: Po schodech dolů.
          meaning: Down the stairs.
        - target: Vzadu, tady je klíč.
          meaning: At the back. Here’s the key.
    how-much:
      target: Kolik to stojí?
      english: How much is it?
      responses:
        - target: Sto dvacet korun.
          meaning: A hundred and twenty crowns.
        - target: To je zdarma.
          meaning: It’s free.
    pay-by-card:
      target: Můžu platit kartou?
      english: Can I pay by card?
      responses:
        - target: Ano, přiložte ji.
          meaning: Yes, tap it.
        - target: Bereme jen hotovost.
          meaning: We only take cash.
    help:
      speakerRole: staff
      target: Můžu vám pomoct?
      english: Can I help you?
      responses:
        - target: Jen se dívám, děkuji.
          meaning: I’m just looking, thanks.
        - target: Ano, hledám tohle.
          meaning: Yes, I’m looking for this.
    show-map:
      target: Ukážete mi to na mapě?
      english: Could you show me on the map?
      responses:
        - target: Jsme tady.
          meaning: We’re here.
        - target: Já nejsem odsud.
          meaning: I’m not from here.
    far:
      target: Je to daleko?
      english: Is it far?
      responses:
        - target: Pět minut pěšky.
          meaning: Five minutes on foot.
        - target: Dost, jeďte autobusem.
          meaning: Quite. Take the bus.
    take-photo:
      target: Vyfotíte nás, prosím?
      english: Would you take our photo, please?
      responses:
        - target: Jasně, úsměv!
          meaning: Sure, smile!
        - target: Na výšku, nebo na šířku?
          meaning: Portrait or landscape?
    how-many-crowns-get:
      target: Kolik korun dostanu celkem?
      english: How many crowns will I get in total?
      responses:
        - target: Napíšu vám přesnou částku.
          meaning: I’ll write down the exact amount.
        - target: Kolik chcete vyměnit?
          meaning: How much do you want to change?
