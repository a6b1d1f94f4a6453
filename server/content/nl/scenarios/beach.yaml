note: >-
  Greet the lifeguards and ask about the flags: red means no swimming. The North Sea has strong rip currents, especially near groynes. Keep
  to the paths through the dunes.
countryNotes:
  - countryCodes: [BE]
    text: >-
      Swimming is allowed only in supervised zones, while lifeguards are on duty.
sections:
  Arriving:
    where-path-beach:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Waar is de strandopgang?
      english: Where’s the path to the beach?
      responses:
        - target: Over dat duin.
          meaning: Over that dune.
        - target: Naast de vuurtoren.
          meaning: Next to the lighthouse.
    hire-two-sunloungers:
      isKeyPhrase: true
      answerInput: price
      target: Kan ik {loungers} huren?
      english: Can I hire {loungers}?
      slots: {loungers: lounger_count}
      responses:
        - target: Met een parasol?
          meaning: With a parasol?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
        - target: Ze zijn allemaal bezet.
          meaning: They’re all taken.
    windbreak-too:
      speakerRole: staff
      target: Wilt u er een windscherm bij?
      english: Would you like a windbreak too?
      responses:
        - target: Ja, het waait flink.
          meaning: Yes, it’s quite windy.
        - target: Nee, zo is het goed.
          meaning: No, this is fine.
    where-changed:
      isKeyPhrase: true
      target: Waar kan ik me omkleden?
      english: Where can I get changed?
      responses:
        - target: In de hokjes.
          meaning: In the cubicles.
        - target: Bij de strandtent.
          meaning: At the beach bar.
    dogs-allowed-off:
      target: Mogen honden hier los?
      english: Are dogs allowed off the lead here?
      responses:
        - target: Alleen in de winter.
          meaning: Only in winter.
        - target: Voorbij die paal wel.
          meaning: Beyond that post, yes.
    nudist-beach:
      target: Is dit een naaktstrand?
      english: Is this a nudist beach?
      responses:
        - target: Nee, dat is verderop.
          meaning: No, that’s further along.
        - target: Ja, vanaf het bord.
          meaning: Yes, from the sign onwards.
    lend-beach-wheelchairs:
      target: Kan ik hier een strandrolstoel lenen?
      english: Can I borrow a beach wheelchair here?
      responses:
        - target: Ja, bij de reddingspost.
          meaning: Yes, at the lifeguard post.
        - target: Die moet u reserveren.
          meaning: You have to reserve one.
  Swimming:
    safe-swim:
      isKeyPhrase: true
      target: Is het veilig om te zwemmen?
      english: Is it safe to swim?
      responses:
        - target: Blijf tussen de vlaggen.
          meaning: Stay between the flags.
        - target: Nee, de stroming is te sterk.
          meaning: No, the current’s too strong.
    what-yellow-flag:
      target: Wat betekent de gele vlag?
      english: What does the yellow flag mean?
      responses:
        - target: Zwemmen is gevaarlijk.
          meaning: Swimming is dangerous.
        - target: Geen luchtbedden in zee.
          meaning: No airbeds in the sea.
    rip-currents:
      target: Zijn hier muien?
      english: Are there rip currents here?
      responses:
        - target: Ja, blijf uit de buurt van de golfbrekers.
          meaning: Yes, keep away from the groynes.
        - target: Altijd, dus ga niet te diep.
          meaning: Always, so don’t go too deep.
    when-tide-come:
      isWidgetEligible: true
      answerInput: time
      target: Wanneer wordt het vloed?
      english: When does the tide come in?
      responses:
        - target: Het water komt al op.
          meaning: It’s already coming in.
        - target: Over drie uur.
          meaning: In three hours.
    how-cold-sea:
      answerInput: number
      target: Hoe koud is de zee?
      english: How cold is the sea?
      responses:
        - target: Zeventien graden.
          meaning: Seventeen degrees.
        - target: Fris, maar het went.
          meaning: Chilly, but you get used to it.
    how-late-lifeguards:
      isKeyPhrase: true
      answerInput: time
      target: Tot hoe laat is er toezicht?
      english: How late are lifeguards on duty?
      responses:
        - target: Tot zes uur.
          meaning: Until six.
        - target: Buiten het seizoen is er geen toezicht.
          meaning: There are no lifeguards out of season.
    too-far-out:
      speakerRole: staff
      target: U bent te ver de zee in!
      english: You’re too far out!
      responses:
        - target: Ik kom terug!
          meaning: I’m coming back!
        - target: Help, ik kan niet meer terug!
          meaning: Help, I can’t get back!
    hire-out-surfboards:
      target: Verhuurt u surfplanken?
      english: Do you hire out surfboards?
      responses:
        - target: Ja, met een wetsuit erbij.
          meaning: Yes, with a wetsuit.
        - target: Niet met deze wind.
          meaning: Not in this wind.
  Problems and leaving:
    been-stung-jellyfish:
      intent: report_jellyfish_sting
      target: Ik ben door een kwal gestoken.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Spoel het met zeewater.
          meaning: Rinse it with seawater.
        - target: Kom maar mee naar de reddingspost.
          meaning: Come to the lifeguard post.
    wristband-child:
      target: Heeft u een polsbandje voor mijn kind?
      english: Do you have a wristband for my child?
      responses:
        - target: Schrijf uw nummer erop.
          meaning: Write your number on it.
        - target: Vraag het even aan de reddingsbrigade.
          meaning: Ask the lifeguards.
    sell-sun-cream:
      target: Verkoopt u zonnebrand?
      english: Do you sell sun cream?
      responses:
        - target: Factor dertig of vijftig?
          meaning: Factor thirty or fifty?
          answers:
            - target: Factor dertig.
              english: Factor thirty.
            - target: Factor vijftig.
              english: Factor fifty.
        - target: Probeer het op de boulevard.
          meaning: Try the promenade.
    watch-things-moment:
      target: Wilt u even op onze spullen letten?
      english: Would you watch our things for a moment?
      responses:
        - target: Ja hoor, ga maar.
          meaning: Sure, off you go.
        - target: Sorry, we gaan net weg.
          meaning: Sorry, we’re just leaving.
    shower-beach:
      isWidgetEligible: true
      target: Is er een douche op het strand?
      english: Is there a shower on the beach?
      responses:
        - target: Bij de trap, wel koud.
          meaning: By the steps, but it’s cold.
        - target: Alleen een kraan voor uw voeten.
          meaning: Only a tap for your feet.
    about-bring-loungers:
      speakerRole: staff
      target: We halen de bedjes zo binnen.
      english: We’re about to bring the loungers in.
      responses:
        - target: We pakken onze spullen.
          meaning: We’ll pack up our things.
        - target: Mogen we nog tien minuten blijven liggen?
          meaning: May we stay another ten minutes?
