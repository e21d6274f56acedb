<p>
  People meet a brand on a bag, an invoice, a message and a sign, and the logo is usually small in a corner.
  Most of those things will be designed by someone else after your contract ends. An identity is therefore
  judged by whether it can produce new things that belong together without you.
</p>
<h2>Constants and variables</h2>
<p>
  Constants make a system recognisable, and variables let it adapt. Fix everything and the applications become
  copies that are hard to tell apart. Change everything and nothing is remembered. Begin by writing both
  lists.
</p>
<img
  src="coffee-packaging.jpg"
  alt="Three Hayl coffee bags sharing a name and a row of diamonds, in different colours"
  width="1200"
  height="900"
/>
<p>
  On the Hayl bags the lettering, its position and the diamonds are constant, while the colour and roast line
  vary. You can imagine a fourth bag before seeing it, which is the sign of a clear system. It would be better
  still if the number of filled diamonds showed the roast, giving the ornament a job and the customer a cue
  besides colour.
</p>
<h2>A small kit is enough</h2>
<ul>
  <li><strong>Colour:</strong> roles, proportions and text pairs, with screen and print values.</li>
  <li>
    <strong>Type:</strong> Arabic and Latin, sizes and leading for each, and a fallback for office software.
  </li>
  <li><strong>A graphic device:</strong> a shape, frame or pattern derived from the idea.</li>
  <li><strong>Imagery:</strong> what is photographed, in what light and from how far.</li>
  <li><strong>Voice:</strong> Standard Arabic or dialect, and how the brand greets and apologises.</li>
</ul>
<p>
  Write the voice examples separately in each language, since a playful English line can turn heavy in literal
  translation. Check that font licences cover the client’s uses; a desktop licence may exclude websites and
  apps.
</p>
<h2>Test on ordinary things</h2>
<p>
  Every identity looks good on a carefully photographed tote bag. Try yours on a thermal receipt, a small
  round avatar, a bilingual price list and a notice about opening hours. Then cover the logo. If the brand is
  still recognisable, the system works.
</p>
<h2>A guide that gets used</h2>
<p>
  Write for the person who will open it, perhaps a hurried employee with no design training. Give each rule an
  example and a reason, and make it measurable: “leave the height of the alif around the logo” is more useful
  than “leave enough space”. Supply templates for both directions and clearly named vector files. People
  follow a rule when that is easier than breaking it.
</p>
<p>
  Return after a few months and collect what the team has made. A rule that is broken repeatedly usually marks
  a need you missed, such as a long headline or a partner’s logo. Solve it and update the guide.
</p>
<blockquote>
  <p>A system succeeds when someone else makes something you never planned, and it belongs.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Take one of your logos and define three constants and two variables on one page.</li>
  <li>Apply them to a package, a receipt and a bilingual post.</li>
  <li>Ask a colleague to design a job advertisement from that page, without asking you questions.</li>
  <li>Rewrite any rule they misread, and post all four pieces with the logo covered.</li>
</ol>
